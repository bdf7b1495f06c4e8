import { ticks } from 'd3-array';
import { formatNumber } from '../numberFormat';
import { convertPriceToY, type PriceScale } from './priceScale';

export interface PriceTick {
  y: number;
  label: string;
}

// d3 rounds a step down to no less than 0.63 of the requested one, so ticks are 30 points apart.
const REQUESTED_TICK_SPACING = 48;
const EDGE_CLEARANCE = 7;

export function computePriceTicks(scale: PriceScale, priceDecimals: number): PriceTick[] {
  const priceUnitCount = (scale.maximum - scale.minimum) * 10 ** priceDecimals;
  const tickCount = Math.min(scale.height / REQUESTED_TICK_SPACING, priceUnitCount);
  const prices = ticks(scale.minimum, scale.maximum, tickCount);
  const decimalCount = prices.every(Number.isInteger) ? 0 : priceDecimals;
  return prices
    .map((price) => ({
      y: convertPriceToY(scale, price),
      label: formatNumber(price, decimalCount),
    }))
    .filter(({ y }) => y >= EDGE_CLEARANCE && y <= scale.height - EDGE_CLEARANCE);
}
