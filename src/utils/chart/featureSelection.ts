import type { FeatureKind, PriceActionFeature } from '../priceAction/feature';

/** Returns the `countPerSide` features nearest to `open` on each side of it, nearest first. */
export function selectNearest(
  features: readonly PriceActionFeature[],
  open: number,
  countPerSide: number,
): PriceActionFeature[] {
  const getOffset = (feature: PriceActionFeature): number =>
    (feature.topPrice + feature.bottomPrice) / 2 - open;
  const sortedFeatures = [...features].sort(
    (left, right) => Math.abs(getOffset(left)) - Math.abs(getOffset(right)),
  );
  return [
    ...sortedFeatures.filter((feature) => getOffset(feature) >= 0).slice(0, countPerSide),
    ...sortedFeatures.filter((feature) => getOffset(feature) < 0).slice(0, countPerSide),
  ];
}

/** Returns the latest `count` features of `kind`, newest first. */
export function selectLatest(
  features: readonly PriceActionFeature[],
  kind: FeatureKind,
  count: number,
): PriceActionFeature[] {
  return features
    .filter((feature) => feature.kind === kind)
    .sort((left, right) => right.originIndex - left.originIndex)
    .slice(0, count);
}
