import { readFileSync, statSync } from 'node:fs';
import { parseCsv } from '../src/utils/csv/parseCsv';
import { describeRejection } from '../src/utils/csv/rejectionText';
import { completeTask } from '../src/utils/csv/task';

function inspectFile(filePath: string): Record<string, unknown> {
  const importTimes = { nowMs: Date.now(), modifiedAtMs: statSync(filePath).mtimeMs };
  const result = completeTask(parseCsv(readFileSync(filePath), importTimes));
  const parsed = result.outcome === 'imported' ? result : undefined;
  const rejection = result.outcome === 'rejected' ? result.rejection : undefined;
  return {
    outcome: result.outcome,
    rejectionCause: rejection?.cause ?? null,
    rejectionMessage: rejection ? describeRejection(rejection).message : null,
    timeframe: parsed?.summary.timeframe ?? null,
    candleCount: parsed?.summary.candleCount ?? null,
    skippedRowCount: parsed?.summary.skippedRowCount ?? null,
    isThin: parsed ? parsed.summary.thinReason !== null : null,
    droppedLast: parsed?.summary.droppedLast ?? null,
    priceDecimals: parsed?.summary.priceDecimals ?? null,
    firstCandle: parsed?.candles[0] ?? null,
    lastCandle: parsed?.candles.at(-1) ?? null,
  };
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run -s inspect:csv -- FILE...');
  process.exitCode = 2;
}
for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify(inspectFile(filePath)));
  } catch (error) {
    console.error(`Cannot inspect ${filePath}: ${String(error)}`);
    process.exitCode = 1;
  }
}
