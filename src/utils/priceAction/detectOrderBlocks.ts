import { getElement } from '../arrays';
import type { Candle } from '../candle';
import { createFeature, type PriceActionFeature } from './feature';
import { dequeueFeature, enqueueFeature, getMinimumKey, type PriceQueue } from './priceQueue';

const MAXIMUM_DISPLACEMENT_DISTANCE = 10;

/**
 * A leg is the run of candles after a down-closing candle, up to the next one. The down-closing
 * candle becomes an order block when its leg, at or after a displacement, makes the first close
 * above a confirmed swing high. `swingHighs` and `displacements` are in order of confirmation.
 */
export function detectBullishOrderBlocks(
  candles: readonly Candle[],
  swingHighs: readonly PriceActionFeature[],
  displacements: readonly PriceActionFeature[],
): PriceActionFeature[] {
  const blocks: PriceActionFeature[] = [];
  // A block's key is its negated low, so that the highest block is first.
  const validBlocks: PriceQueue = [];
  const unbrokenSwings: PriceQueue = [];
  let swingCount = 0;
  let displacementCount = 0;
  let candidateIndex: number | null = null;
  let hasLegDisplacement = false;

  candles.forEach(({ o, c }, index) => {
    while (getMinimumKey(validBlocks) < -c) dequeueFeature(validBlocks).endIndex = index;

    const swing = swingHighs[swingCount];
    if (swing?.confirmedIndex === index) {
      swingCount += 1;
      enqueueFeature(unbrokenSwings, swing.topPrice, swing);
    }
    const breaksSwing = getMinimumKey(unbrokenSwings) < c;
    while (getMinimumKey(unbrokenSwings) < c) dequeueFeature(unbrokenSwings);

    if (c < o) {
      candidateIndex = index;
      hasLegDisplacement = false;
    } else if (displacements[displacementCount]?.originIndex === index) {
      displacementCount += 1;
      hasLegDisplacement ||=
        candidateIndex !== null && index - candidateIndex <= MAXIMUM_DISPLACEMENT_DISTANCE;
    }

    if (candidateIndex !== null && hasLegDisplacement && breaksSwing) {
      const { l, h } = getElement(candles, candidateIndex);
      const block = createFeature('orderBlock', 'up', candidateIndex, index, l, h);
      blocks.push(block);
      enqueueFeature(validBlocks, -l, block);
      candidateIndex = null;
    }
  });
  return blocks;
}
