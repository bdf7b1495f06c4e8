import { getElement } from '../arrays';
import type { Candle } from '../candle';
import { createFeature, type PriceActionFeature } from './feature';
import { enqueueAbovePrice, enqueueBelowPrice } from './priceQueue';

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
  const validBlocks: PriceActionFeature[] = [];
  const unbrokenSwings: PriceActionFeature[] = [];
  let swingCount = 0;
  let displacementCount = 0;
  let candidateIndex: number | null = null;
  let hasLegDisplacement = false;

  candles.forEach(({ o, c }, index) => {
    let nearestBlock = validBlocks.at(-1);
    while (nearestBlock && c < nearestBlock.bottomPrice) {
      nearestBlock.endIndex = index;
      validBlocks.pop();
      nearestBlock = validBlocks.at(-1);
    }

    const swing = swingHighs[swingCount];
    if (swing?.confirmedIndex === index) {
      swingCount += 1;
      enqueueAbovePrice(unbrokenSwings, swing);
    }
    let breaksSwing = false;
    while (c > (unbrokenSwings.at(-1)?.topPrice ?? Infinity)) {
      unbrokenSwings.pop();
      breaksSwing = true;
    }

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
      enqueueBelowPrice(validBlocks, block);
      candidateIndex = null;
    }
  });
  return blocks;
}
