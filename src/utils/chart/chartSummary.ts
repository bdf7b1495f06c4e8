import { getElement } from '../arrays';
import type { Candle } from '../candle';
import { formatNumber } from '../numberFormat';
import type { OverlayMark } from './overlayMark';

/** Describes the chart for a screen reader. It uses nothing of the hidden candle but `open`. */
export function describeChart(
  closedCandles: readonly Candle[],
  open: number,
  marks: readonly OverlayMark[],
  priceDecimals: number,
): string {
  const formatPrice = (price: number): string => formatNumber(price, priceDecimals);
  const lastCandle = getElement(closedCandles, closedCandles.length - 1);
  const lowestPrice = Math.min(...closedCandles.map((candle) => candle.l));
  const highestPrice = Math.max(...closedCandles.map((candle) => candle.h));
  const describeMark = ({ spokenName, bottomPrice, topPrice }: OverlayMark): string =>
    bottomPrice === topPrice
      ? `${spokenName} at ${formatPrice(topPrice)}.`
      : `${spokenName} from ${formatPrice(bottomPrice)} to ${formatPrice(topPrice)}.`;
  return [
    `Chart of ${closedCandles.length} candles between ${formatPrice(lowestPrice)} and ${formatPrice(highestPrice)}.`,
    `The last one opened at ${formatPrice(lastCandle.o)} and closed at ${formatPrice(lastCandle.c)}.`,
    `The candle to call opens at ${formatPrice(open)}.`,
    ...marks.filter((mark) => mark.spokenName !== null).map(describeMark),
  ].join(' ');
}
