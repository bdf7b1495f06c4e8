import * as z from 'zod';

/** One OHLC bar. `t` is the start of its period as an ISO 8601 string in UTC. */
export interface Candle {
  t: string;
  o: number;
  h: number;
  l: number;
  c: number;
}

/** All that is known about the hidden candle before the call. */
export type CandleOpen = Pick<Candle, 't' | 'o'>;

export const TIMEFRAMES = ['W', 'D', 'H4'] as const;
export const timeframeSchema = z.enum(TIMEFRAMES);
export type Timeframe = z.infer<typeof timeframeSchema>;

export const TIMEFRAME_LABELS: Record<Timeframe, string> = { W: '1W', D: '1D', H4: '4H' };

/** Formats a Unix time in milliseconds as the `t` of a Candle, such as 1999-01-04T00:00:00Z. */
export function formatCandleTime(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(0, 19)}Z`;
}
