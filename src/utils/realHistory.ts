import { UTCDateMini } from '@date-fns/utc/date/mini';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import eurusdCandles from '../../assets/history/eurusd-weekly.json';
import wtiCandles from '../../assets/history/wti-weekly.json';
import { getElement } from './arrays';
import type { Candle } from './candle';

export interface RealHistory {
  id: string;
  instrumentName: string;
  symbol: string;
  /** The agency that publishes the daily prices. */
  publisher: string;
  priceDecimals: number;
  candles: Candle[];
}

export const REAL_HISTORIES: readonly RealHistory[] = [
  {
    id: 'eurusd',
    instrumentName: 'EUR/USD',
    symbol: 'EUR',
    publisher: 'Federal Reserve',
    priceDecimals: 4,
    candles: eurusdCandles,
  },
  {
    id: 'wti',
    instrumentName: 'WTI crude oil',
    symbol: 'WTI',
    publisher: 'US EIA',
    priceDecimals: 2,
    candles: wtiCandles,
  },
];

export function findRealHistory(sourceId: string): RealHistory | undefined {
  return REAL_HISTORIES.find((history) => history.id === sourceId);
}

/** Returns the ISO week-numbering years of the first and the last weekly candle. */
export function getYearRange({ candles }: RealHistory): { firstYear: number; lastYear: number } {
  return {
    firstYear: getWeekYear(getElement(candles, 0)),
    lastYear: getWeekYear(getElement(candles, candles.length - 1)),
  };
}

function getWeekYear(candle: Candle): number {
  return getISOWeekYear(new UTCDateMini(candle.t));
}
