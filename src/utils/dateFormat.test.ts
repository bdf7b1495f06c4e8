import { execFileSync } from 'node:child_process';
import { formatElapsedTime } from './dateFormat';

// Jest cannot change the time zone of its own process.
test.each(['America/New_York', 'UTC', 'Asia/Tokyo'])(
  'dates are labelled in UTC in %s',
  (timeZone) => {
    const script = `
    const { formatUtc } = require(${JSON.stringify(require.resolve('./dateFormat'))});
    console.log(['1999-01-04T00:00:00Z', '1999-01-04T20:00:00Z'].map((time) => formatUtc(time, 'EEE d HH:mm')).join());
  `;
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });
    expect(output.trim()).toBe('Mon 4 00:00,Mon 4 20:00');
  },
);

test.each([
  ['2026-01-05T11:59:01Z', 'Just now'],
  ['2026-01-05T11:01:00Z', '59 min ago'],
  ['2026-01-04T12:00:01Z', '23 h ago'],
  ['2026-01-02T12:00:00Z', '3 d ago'],
])('at noon on 2026-01-05, %s reads "%s"', (isoTime, expectedText) => {
  expect(formatElapsedTime(isoTime, Date.parse('2026-01-05T12:00:00Z'))).toBe(expectedText);
});
