import { filterActiveFeatures, type PriceActionFeature } from '../priceAction/feature';
import { selectLatest, selectNearest } from './featureSelection';
import type { LabelText, OverlayMark } from './overlayMark';

const LEVELS_PER_SIDE = 2;
const MAXIMUM_SWEEP_AGE = 20;

function getLiquidityTexts(isHigh: boolean, isEqual: boolean): [LabelText, LabelText] {
  if (isEqual) return isHigh ? ['Equal highs', 'EQH'] : ['Equal lows', 'EQL'];
  return isHigh ? ['Buy-side liquidity', 'BSL'] : ['Sell-side liquidity', 'SSL'];
}

/** Equal swings are one level. It is drawn at the earliest of them, which is the most extreme. */
function markRestingLiquidity(
  features: readonly PriceActionFeature[],
  open: number,
): OverlayMark[] {
  const swings = filterActiveFeatures(features, 'swing');
  const levels = swings.filter((swing) => swing.relatedSwingIndex === null);
  return selectNearest(levels, open, LEVELS_PER_SIDE).map((level) => {
    const isHigh = level.direction === 'up';
    const isEqual = swings.some(
      (swing) =>
        swing.relatedSwingIndex === level.originIndex && swing.direction === level.direction,
    );
    const texts = getLiquidityTexts(isHigh, isEqual);
    return {
      style: 'liquidity',
      startIndex: level.originIndex,
      endIndex: null,
      topPrice: level.topPrice,
      bottomPrice: level.topPrice,
      labelTexts: texts,
      outerSide: isHigh ? 'above' : 'below',
      spokenName: texts[0],
    };
  });
}

/** Marks the level of `swing` from its origin to the candle at `sweepIndex`. */
function markSweep(swing: PriceActionFeature, sweepIndex: number): OverlayMark {
  const isHigh = swing.direction === 'up';
  return {
    style: 'sweep',
    startIndex: swing.originIndex,
    endIndex: sweepIndex,
    topPrice: swing.topPrice,
    bottomPrice: swing.topPrice,
    labelTexts: ['Sweep'],
    outerSide: isHigh ? 'above' : 'below',
    spokenName: isHigh ? 'Swept high' : 'Swept low',
  };
}

function markRecentSweep(
  features: readonly PriceActionFeature[],
  slotIndex: number,
): OverlayMark[] {
  const [sweep] = selectLatest(features, 'sweep', 1);
  if (!sweep || slotIndex - sweep.originIndex > MAXIMUM_SWEEP_AGE) return [];
  return features
    .filter(
      ({ kind, direction, originIndex }) =>
        kind === 'swing' &&
        direction === sweep.direction &&
        originIndex === sweep.relatedSwingIndex,
    )
    .map((swing) => markSweep(swing, sweep.originIndex));
}

/** Marks the nearest levels and one sweep: the revealed candle's of `sweptSwing`, or a recent one. */
export function markLiquidity(
  features: readonly PriceActionFeature[],
  open: number,
  slotIndex: number,
  sweptSwing: PriceActionFeature | undefined,
): OverlayMark[] {
  const levelMarks = markRestingLiquidity(features, open);
  if (!sweptSwing) return [...levelMarks, ...markRecentSweep(features, slotIndex)];
  return [
    markSweep(sweptSwing, slotIndex),
    ...levelMarks.filter((mark) => mark.topPrice !== sweptSwing.topPrice),
  ];
}
