import { TIMEFRAMES } from '../src/utils/candle';
import { PRESET_KEYS } from '../src/utils/simulation/instruments';
import { comparePair } from './simulation/comparePair';
import { formatComparisonTables } from './simulation/comparisonTables';
import { readRealSeries } from './simulation/marketSeries';

const directory = process.argv[2];
if (directory === undefined) {
  console.error('Usage: npm run evaluate:simulation -- DIRECTORY');
  process.exit(1);
}

const comparisons = PRESET_KEYS.flatMap((presetKey) =>
  TIMEFRAMES.map((timeframe) => {
    const pair = { presetKey, timeframe };
    return comparePair(pair, readRealSeries(directory, pair));
  }),
);
console.log(formatComparisonTables(comparisons));
