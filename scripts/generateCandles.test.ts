import { spawnSync } from 'node:child_process';

function runCommand(options) {
  const args = ['--import', 'tsx', 'scripts/generateCandles.ts', ...options.split(' ')];
  return spawnSync(process.execPath, args, { encoding: 'utf8' });
}

test('prints distinct sets under one header', () => {
  const { stdout } = runCommand('--market gc --timeframe D --seed a --set-count 3');
  const [header, ...rows] = stdout.trimEnd().split('\n');
  expect(header).toBe('time,open,high,low,close');
  expect(rows[0]).toMatch(/^\d{4}-\d\d-\d\dT00:00:00Z(,\d+\.\d){4}$/);
  expect(new Set(rows).size).toBe(3 * 520);
});

test('rejects a seed that is not hexadecimal', () => {
  const { status, stderr } = runCommand('--market gc --timeframe D --seed xyz');
  expect(status).toBe(1);
  expect(stderr).toContain('at seed');
});
