import { parseArgs } from 'node:util';
import Papa from 'papaparse';
import * as z from 'zod';
import { timeframeSchema } from '../src/utils/candle';
import { generateCandles } from '../src/utils/simulation/generateCandles';
import { MARKET_KEYS } from '../src/utils/simulation/marketKeys';
import { deriveSeed } from './simulation/deriveSeed';

const optionsSchema = z.object({
  market: z.enum(MARKET_KEYS),
  timeframe: timeframeSchema,
  seed: z.hex().min(1).toLowerCase(),
  'set-count': z.coerce.number().int().positive(),
});

const { values } = parseArgs({
  options: {
    market: { type: 'string' },
    timeframe: { type: 'string' },
    seed: { type: 'string' },
    'set-count': { type: 'string', default: '1' },
  },
});

const { data: options, error } = optionsSchema.safeParse(values);
if (error) {
  console.error(z.prettifyError(error));
  process.exit(1);
}

console.log('time,open,high,low,close');
for (let setIndex = 0; setIndex < options['set-count']; setIndex += 1) {
  const seed = deriveSeed(options.seed, setIndex);
  const { candles, priceDecimals } = generateCandles(options.market, options.timeframe, seed);
  const rows = candles.map(({ t, o, h, l, c }) => [
    t,
    ...[o, h, l, c].map((price) => price.toFixed(priceDecimals)),
  ]);
  console.log(Papa.unparse(rows, { newline: '\n' }));
}
