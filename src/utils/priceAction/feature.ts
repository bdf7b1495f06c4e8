import type { Candle } from '../candle';

export type FeatureKind =
  | 'fairValueGap'
  | 'swing'
  | 'sweep'
  | 'displacement'
  | 'orderBlock'
  | 'previousDay'
  | 'previousWeek';

export type FeatureDirection = 'up' | 'down';

/** Later candles can set `endIndex`. They change no other field. Indexes are of closed candles. */
export interface PriceActionFeature {
  kind: FeatureKind;
  /** `up` for a bullish feature, a swing high or the sweep of a high. Null for a period. */
  direction: FeatureDirection | null;
  /** The candle at which the feature is drawn. */
  originIndex: number;
  /** The candle at whose close the feature became known. */
  confirmedIndex: number;
  topPrice: number;
  bottomPrice: number;
  /** The candle that filled the gap, exceeded the swing or invalidated the order block. */
  endIndex: number | null;
  /** The origin of the swing that a sweep exceeded, or of an earlier swing that equals this one. */
  relatedSwingIndex: number | null;
}

export function createFeature(
  kind: FeatureKind,
  direction: FeatureDirection | null,
  originIndex: number,
  confirmedIndex: number,
  bottomPrice: number,
  topPrice: number,
): PriceActionFeature {
  return {
    kind,
    direction,
    originIndex,
    confirmedIndex,
    topPrice,
    bottomPrice,
    endIndex: null,
    relatedSwingIndex: null,
  };
}

/** Returns the unfilled gaps, resting swings or valid order blocks, according to `kind`. */
export function filterActiveFeatures(
  features: readonly PriceActionFeature[],
  kind: FeatureKind,
): PriceActionFeature[] {
  return features.filter((feature) => feature.endIndex === null && feature.kind === kind);
}

/** Negates the prices. Each rule is written for `up` and finds `down` on mirrored candles. */
export function mirrorCandle({ t, o, h, l, c }: Candle): Candle {
  return { t, o: -o, h: -l, l: -h, c: -c };
}

/** Negates the prices and reverses the direction, as mirrorCandle does to a candle. */
export function mirrorFeature(feature: PriceActionFeature): PriceActionFeature {
  return {
    kind: feature.kind,
    direction: feature.direction && (feature.direction === 'up' ? 'down' : 'up'),
    originIndex: feature.originIndex,
    confirmedIndex: feature.confirmedIndex,
    topPrice: -feature.bottomPrice,
    bottomPrice: -feature.topPrice,
    endIndex: feature.endIndex,
    relatedSwingIndex: feature.relatedSwingIndex,
  };
}
