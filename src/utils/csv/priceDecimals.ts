import { min, range } from 'd3-array';
import type { Candle } from '../candle';
import { findMedian, sampleEvenly } from './sampling';

const SAMPLE_CANDLE_COUNT = 250;
const MEDIAN_PRICE_DIGIT_COUNT = 6;
const LOWEST_PRICE_DIGIT_COUNT = 3;
const CENT_DECIMALS = 2;
const MAXIMUM_DECIMALS = 20;
/** Yahoo stores prices in single precision, so it exports 79.63 as 79.629997. */
const SINGLE_PRECISION_ERROR = 1e-7;

function countDecimals(price: number, significantDigitCount: number): number {
  return significantDigitCount - 1 - Math.floor(Math.log10(price));
}

/** Returns the decimals to display: those that the file uses, up to six significant digits. */
export function selectPriceDecimals(candles: readonly Candle[]): number {
  const prices = sampleEvenly(candles, SAMPLE_CANDLE_COUNT).flatMap(({ o, h, l, c }) => [
    o,
    h,
    l,
    c,
  ]);
  const usefulDecimals = Math.max(
    CENT_DECIMALS,
    countDecimals(findMedian(prices) ?? 1, MEDIAN_PRICE_DIGIT_COUNT),
    countDecimals(min(prices) ?? 1, LOWEST_PRICE_DIGIT_COUNT),
  );
  const decimalLimit = Math.min(usefulDecimals, MAXIMUM_DECIMALS);
  const showsEveryPrice = (decimals: number): boolean =>
    prices.every(
      (price) =>
        Math.abs(Number(price.toFixed(decimals)) - price) <= price * SINGLE_PRECISION_ERROR,
    );
  return range(decimalLimit).find(showsEveryPrice) ?? decimalLimit;
}
