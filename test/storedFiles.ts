import { createDailyCandles, createDemoFile } from '../dev/demoData';
import { BULL_PRICES } from './candleFixtures';

/** Creates daily files with the ids file-0, file-1, … and the names 0.csv, 1.csv, … */
export function createStoredFiles(fileCount: number, candleCount = 40) {
  return Array.from({ length: fileCount }, (_, index) =>
    createDemoFile(
      { id: `file-${index}`, fileName: `${index}.csv` },
      createDailyCandles(candleCount, () => BULL_PRICES),
    ),
  );
}
