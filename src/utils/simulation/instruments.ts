import type { MarketKey } from './marketKeys';
import { TRADING_CALENDARS, type TradingCalendar } from './tradingCalendar';

export type PresetKey = Exclude<MarketKey, 'random'>;

/** The contract terms of a market, which are not fitted. */
export interface Instrument {
  calendar: TradingCalendar;
  /** The reciprocal of the tick size. Dividing by an integer yields exact decimal prices. */
  ticksPerPoint: number;
  priceDecimals: number;
}

export const INSTRUMENTS: Record<PresetKey, Instrument> = {
  nq: { calendar: TRADING_CALENDARS.futures, ticksPerPoint: 4, priceDecimals: 2 },
  es: { calendar: TRADING_CALENDARS.futures, ticksPerPoint: 4, priceDecimals: 2 },
  btc: { calendar: TRADING_CALENDARS.crypto, ticksPerPoint: 100, priceDecimals: 2 },
  spy: { calendar: TRADING_CALENDARS.stocks, ticksPerPoint: 100, priceDecimals: 2 },
  gc: { calendar: TRADING_CALENDARS.futures, ticksPerPoint: 10, priceDecimals: 1 },
};

export const PRESET_KEYS = Object.keys(INSTRUMENTS) as PresetKey[];
