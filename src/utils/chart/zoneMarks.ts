import type { Candle } from '../candle';
import { DISCOUNT_FRACTION, findDealingRange, PREMIUM_FRACTION } from '../priceAction/dealingRange';
import { filterActiveFeatures, type PriceActionFeature } from '../priceAction/feature';
import { selectLatest, selectNearest } from './featureSelection';
import type { OverlayMark } from './overlayMark';

type Features = readonly PriceActionFeature[];

const GAPS_PER_SIDE = 2;
const ORDER_BLOCKS_PER_SIDE = 1;
const DISPLACEMENT_COUNT = 3;

export function markGaps(features: Features, open: number): OverlayMark[] {
  const gaps = filterActiveFeatures(features, 'fairValueGap');
  return selectNearest(gaps, open, GAPS_PER_SIDE).map((gap) => {
    const isBullish = gap.direction === 'up';
    return {
      style: isBullish ? 'bullishGap' : 'bearishGap',
      startIndex: gap.originIndex,
      endIndex: null,
      topPrice: gap.topPrice,
      bottomPrice: gap.bottomPrice,
      labelTexts: ['FVG'],
      outerSide: isBullish ? 'below' : 'above',
      spokenName: isBullish ? 'Bullish fair value gap' : 'Bearish fair value gap',
    };
  });
}

export function markOrderBlocks(features: Features, open: number): OverlayMark[] {
  const blocks = filterActiveFeatures(features, 'orderBlock');
  return selectNearest(blocks, open, ORDER_BLOCKS_PER_SIDE).map((block) => {
    const isBullish = block.direction === 'up';
    return {
      style: isBullish ? 'bullishBlock' : 'bearishBlock',
      startIndex: block.originIndex,
      endIndex: null,
      topPrice: block.topPrice,
      bottomPrice: block.bottomPrice,
      labelTexts: ['Order block', 'OB'],
      outerSide: isBullish ? 'below' : 'above',
      spokenName: isBullish ? 'Bullish order block' : 'Bearish order block',
    };
  });
}

export function markDisplacements(features: Features): OverlayMark[] {
  return selectLatest(features, 'displacement', DISPLACEMENT_COUNT).map(
    ({ originIndex, topPrice, bottomPrice, direction }) => ({
      style: 'displacement',
      startIndex: originIndex,
      endIndex: originIndex,
      topPrice,
      bottomPrice,
      labelTexts: ['Displacement'],
      outerSide: direction === 'up' ? 'above' : 'below',
      spokenName: direction === 'up' ? 'Bullish displacement' : 'Bearish displacement',
    }),
  );
}

export function markDealingRange(
  closedCandles: readonly Candle[],
  features: Features,
): OverlayMark[] {
  const range = findDealingRange(closedCandles, features);
  if (!range) return [];
  const { startIndex, high, low } = range;
  return [
    {
      style: 'dealingRange',
      startIndex,
      endIndex: null,
      topPrice: high,
      bottomPrice: low + PREMIUM_FRACTION * (high - low),
      labelTexts: ['Premium'],
      outerSide: 'above',
      spokenName: 'Premium',
    },
    {
      style: 'dealingRange',
      startIndex,
      endIndex: null,
      topPrice: low + DISCOUNT_FRACTION * (high - low),
      bottomPrice: low,
      labelTexts: ['Discount'],
      outerSide: 'below',
      spokenName: 'Discount',
    },
  ];
}
