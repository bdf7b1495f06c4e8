import * as z from 'zod';
import { timeframeSchema } from './candle';
import { directionSchema, thresholdSchema } from './grading';

export const CONTEXT_TAGS = [
  'premium',
  'discount',
  'afterSweep',
  'afterDisplacement',
  'insideGap',
  'withLastCandle',
  'againstLastCandle',
] as const;
export type ContextTag = (typeof CONTEXT_TAGS)[number];

export const callSchema = z.object({
  id: z.string(),
  setId: z.string(),
  sourceId: z.string(),
  /** Stored with the call so that the score can name a file after its deletion. */
  sourceName: z.string(),
  timeframe: timeframeSchema,
  candleIndex: z.int().nonnegative(),
  candleTime: z.iso.datetime(),
  contextLength: z.int().positive(),
  priceDecimals: z.int().min(0).max(20),
  guess: directionSchema,
  actual: directionSchema,
  runUp: z.number().nonnegative(),
  runDown: z.number().nonnegative(),
  threshold: thresholdSchema,
  correct: z.boolean(),
  /** True if the user had already called this candle. */
  isRepeat: z.boolean(),
  contextTags: z.array(z.enum(CONTEXT_TAGS)),
  at: z.iso.datetime(),
});

/** One graded guess. */
export type Call = z.infer<typeof callSchema>;
