export const MARKET_KEYS = ['nq', 'es', 'btc', 'spy', 'gc', 'random'] as const;
export type MarketKey = (typeof MARKET_KEYS)[number];

export function isMarketKey(value: string): value is MarketKey {
  return MARKET_KEYS.some((marketKey) => marketKey === value);
}
