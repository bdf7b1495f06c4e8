import * as z from 'zod';
import { timeframeSchema } from './candle';
import { thresholdSchema } from './grading';
import { DEFAULT_SOURCE } from './sources';

export const CONTEXT_LENGTHS = [26, 52, 80] as const;
export const APPEARANCES = ['light', 'dark', 'system'] as const;

export const settingsSchema = z.object({
  threshold: thresholdSchema,
  contextLen: z.literal(CONTEXT_LENGTHS),
  showDates: z.boolean(),
  appearance: z.enum(APPEARANCES),
  currentTimeframe: timeframeSchema,
  currentSourceId: z.string(),
  lastSourceIdByTimeframe: z.partialRecord(timeframeSchema, z.string()),
  isIntroDismissed: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  threshold: 2,
  contextLen: 52,
  showDates: true,
  appearance: 'system',
  currentTimeframe: 'D',
  currentSourceId: DEFAULT_SOURCE.id,
  lastSourceIdByTimeframe: {},
  isIntroDismissed: false,
};
