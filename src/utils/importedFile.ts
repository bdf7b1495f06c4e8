import * as z from 'zod';
import { callSchema } from './call';
import { timeframeSchema } from './candle';

export const MAXIMUM_FILE_COUNT = 8;
export const MAXIMUM_FILE_SIZE_IN_MEGABYTES = 25;
export const MAXIMUM_FILE_SIZE_IN_BYTES = MAXIMUM_FILE_SIZE_IN_MEGABYTES * 1024 * 1024;
/** The shortest context and one hidden candle. */
export const MINIMUM_CANDLE_COUNT = 27;
export const MAXIMUM_CANDLE_COUNT = 100_000;

export const importedFileSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  timeframe: timeframeSchema,
  candleCount: z.int().positive(),
  priceDecimals: callSchema.shape.priceDecimals,
  /** Why the file is flagged as thinly traded, or null if it is not. */
  thinReason: z.enum(['flatBars', 'zeroVolume']).nullable(),
  droppedLast: z.boolean(),
  skippedRowCount: z.int().nonnegative(),
  /** Evenly spaced closes for the sparkline, so that listing files loads no candles. */
  previewCloses: z.array(z.number()),
  importedAt: z.iso.datetime(),
});

/** The metadata of an imported CSV file. The candles are stored separately. */
export type ImportedFile = z.infer<typeof importedFileSchema>;
