import type { Candle, CandleOpen } from '../candle';
import { getCachedFeatures } from '../priceAction/detectPriceActionFeatures';
import type { PriceActionFeature } from '../priceAction/feature';
import type { OverlayKind } from '../settings';
import { markLiquidity } from './liquidityMarks';
import type { OverlayMark } from './overlayMark';
import { markPeriods } from './periodMarks';
import { markDealingRange, markDisplacements, markGaps, markOrderBlocks } from './zoneMarks';

/**
 * Returns the marks of `kinds`, in order of label priority. `sweptSwing` is the swing that the
 * candle in `slot` swept, once that candle is revealed.
 */
export function selectOverlayMarks(
  closedCandles: readonly Candle[],
  slot: CandleOpen,
  kinds: readonly OverlayKind[],
  sweptSwing?: PriceActionFeature,
): OverlayMark[] {
  if (kinds.length === 0) return [];
  const features = getCachedFeatures(closedCandles);
  const markIfEnabled = (kind: OverlayKind, createMarks: () => OverlayMark[]): OverlayMark[] =>
    kinds.includes(kind) ? createMarks() : [];
  return [
    ...markIfEnabled('liquidity', () =>
      markLiquidity(features, slot.o, closedCandles.length, sweptSwing),
    ),
    ...markIfEnabled('fairValueGaps', () => markGaps(features, slot.o)),
    ...markIfEnabled('orderBlocks', () => markOrderBlocks(features, slot.o)),
    ...markIfEnabled('premiumDiscount', () => markDealingRange(closedCandles, features)),
    ...markIfEnabled('periodLevels', () => markPeriods(closedCandles, slot)),
    ...markIfEnabled('displacement', () => markDisplacements(features)),
  ];
}
