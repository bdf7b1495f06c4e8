import type { Size } from '../layout';
import { formatNumber } from '../numberFormat';
import type { PriceRange } from './priceScale';

/** The chart's horizontal and vertical divisions, in points. */
export interface ChartFrame {
  /** The area left of the price axis and above the date axis. */
  plotWidth: number;
  plotHeight: number;
  axisWidth: number;
  /** The left edge of the first closed candle's column. */
  candlesLeft: number;
  candleSpacing: number;
  /** The number of visible closed candles, which is also the index of the slot. */
  candleCount: number;
  /** The column of the hidden candle. */
  slotLeft: number;
  slotWidth: number;
}

export const DATE_AXIS_HEIGHT = 22;

// Advance widths of Inter's tabular glyphs at the 11-point axis size.
const DIGIT_WIDTH = 7.2;
const SEPARATOR_WIDTH = 3.4;
const AXIS_PADDING = 18;
const CANDLES_LEFT = 6;
const MINIMUM_SLOT_WIDTH = 18;
const SLOT_PLOT_FRACTION = 0.085;
const SLOT_MARGIN = 3;

function estimateLabelWidth(label: string): number {
  const digitCount = label.replace(/[.,]/g, '').length;
  return digitCount * DIGIT_WIDTH + (label.length - digitCount) * SEPARATOR_WIDTH;
}

interface ChartFrameInput {
  size: Size;
  candleCount: number;
  priceRange: PriceRange;
  priceDecimals: number;
  hasDateAxis: boolean;
}

export function computeChartFrame({
  size,
  candleCount,
  priceRange,
  priceDecimals,
  hasDateAxis,
}: ChartFrameInput): ChartFrame {
  const labelWidths = [priceRange.minimum, priceRange.maximum].map((price) =>
    estimateLabelWidth(formatNumber(price, priceDecimals)),
  );
  const axisWidth = Math.ceil(Math.max(...labelWidths)) + AXIS_PADDING;
  const plotWidth = Math.floor(size.width) - axisWidth;
  const slotWidth = Math.max(MINIMUM_SLOT_WIDTH, Math.round(plotWidth * SLOT_PLOT_FRACTION));
  const slotLeft = plotWidth - slotWidth - SLOT_MARGIN;
  return {
    plotWidth,
    plotHeight: Math.floor(size.height) - (hasDateAxis ? DATE_AXIS_HEIGHT : 0),
    axisWidth,
    candlesLeft: CANDLES_LEFT,
    candleSpacing: (slotLeft - SLOT_MARGIN - CANDLES_LEFT) / candleCount,
    candleCount,
    slotLeft,
    slotWidth,
  };
}

/** Returns the x coordinate of the center of the visible candle, or the slot, at `index`. */
export function convertIndexToX(frame: ChartFrame, index: number): number {
  return index < frame.candleCount
    ? frame.candlesLeft + (index + 0.5) * frame.candleSpacing
    : frame.slotLeft + frame.slotWidth / 2;
}

/** Returns the index of the visible candle, or the slot, nearest to `x`. */
export function convertXToIndex(
  {
    candlesLeft,
    candleSpacing,
    candleCount,
  }: Pick<ChartFrame, 'candlesLeft' | 'candleSpacing' | 'candleCount'>,
  x: number,
): number {
  return Math.min(candleCount, Math.max(0, Math.floor((x - candlesLeft) / candleSpacing)));
}
