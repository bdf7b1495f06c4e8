import { bisector } from 'd3-array';
import type { PriceActionFeature } from './feature';

// The features that wait for price to reach them are kept sorted with the nearest one last. Each
// candle then examines only the features that it reaches, however many are waiting.

const bottomBisector = bisector((feature: PriceActionFeature) => feature.bottomPrice);
const descendingTopBisector = bisector((feature: PriceActionFeature) => -feature.topPrice);

/** Inserts `feature` into a `queue` of features below price, sorted by ascending bottom. */
export function enqueueBelowPrice(queue: PriceActionFeature[], feature: PriceActionFeature): void {
  queue.splice(bottomBisector.right(queue, feature.bottomPrice), 0, feature);
}

/** Inserts `feature` into a `queue` of features above price, sorted by descending top. */
export function enqueueAbovePrice(queue: PriceActionFeature[], feature: PriceActionFeature): void {
  queue.splice(descendingTopBisector.right(queue, -feature.topPrice), 0, feature);
}
