import * as z from 'zod';
import { timeframeSchema } from './candle';
import { thresholdSchema } from './grading';
import { DEFAULT_SOURCE } from './sources';

export const CONTEXT_LENGTHS = [26, 52, 80] as const;
export const APPEARANCES = ['light', 'dark', 'system'] as const;
export const OVERLAY_MODES = ['off', 'afterCall', 'always'] as const;
export const OVERLAY_KINDS = [
  'fairValueGaps',
  'liquidity',
  'displacement',
  'orderBlocks',
  'premiumDiscount',
  'periodLevels',
] as const;

export type OverlayMode = (typeof OVERLAY_MODES)[number];
export type OverlayKind = (typeof OVERLAY_KINDS)[number];

const DEFAULT_OVERLAY_MODE: OverlayMode = 'afterCall';
const DEFAULT_OVERLAY_KINDS: OverlayKind[] = ['fairValueGaps', 'liquidity'];

export const settingsSchema = z.object({
  threshold: thresholdSchema,
  contextLen: z.literal(CONTEXT_LENGTHS),
  showDates: z.boolean(),
  appearance: z.enum(APPEARANCES),
  currentTimeframe: timeframeSchema,
  currentSourceId: z.string(),
  lastSourceIdByTimeframe: z.partialRecord(timeframeSchema, z.string()),
  isIntroDismissed: z.boolean(),
  // The defaults complete a stored record that lacks these fields.
  overlayMode: z.enum(OVERLAY_MODES).default(DEFAULT_OVERLAY_MODE),
  overlayKinds: z.array(z.enum(OVERLAY_KINDS)).default(DEFAULT_OVERLAY_KINDS),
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
  overlayMode: DEFAULT_OVERLAY_MODE,
  overlayKinds: DEFAULT_OVERLAY_KINDS,
};
