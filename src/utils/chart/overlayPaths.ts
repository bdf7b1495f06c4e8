import { convertIndexToX, type ChartFrame } from './chartFrame';
import type { MarkStyle, OverlayMark } from './overlayMark';
import { convertPriceToY, type PriceScale } from './priceScale';

/** A rectangle in points. */
export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface PositionedMark extends Bounds {
  mark: OverlayMark;
}

const MINIMUM_ZONE_HEIGHT = 2;
const DISPLACEMENT_MARGIN = 2;
const SWEEP_RING_RADIUS = 3;

/**
 * Converts `marks` to whole points, clips them to the plot and omits those outside it.
 * `firstVisibleIndex` is the index of the closed candle at the left edge.
 */
export function positionMarks(
  marks: readonly OverlayMark[],
  firstVisibleIndex: number,
  frame: ChartFrame,
  scale: PriceScale,
): PositionedMark[] {
  const getX = (index: number): number => convertIndexToX(frame, index - firstVisibleIndex);
  return marks
    .filter(
      ({ endIndex, topPrice, bottomPrice }) =>
        (endIndex === null || endIndex >= firstVisibleIndex) &&
        topPrice >= scale.minimum &&
        bottomPrice <= scale.maximum,
    )
    .map((mark) => ({
      mark,
      left: Math.max(0, getX(mark.startIndex)),
      right: mark.endIndex === null ? frame.slotLeft + frame.slotWidth : getX(mark.endIndex),
      top: Math.floor(convertPriceToY(scale, Math.min(mark.topPrice, scale.maximum))),
      bottom: Math.floor(convertPriceToY(scale, Math.max(mark.bottomPrice, scale.minimum))),
    }));
}

function buildRectangle(left: number, right: number, top: number, bottom: number): string {
  const height = Math.max(bottom - top, MINIMUM_ZONE_HEIGHT);
  return `M${left} ${top}H${right}v${height}H${left}z`;
}

// A one-point line centered on a half point covers whole pixels.
function buildMarkPath(
  { mark, left, right, top, bottom }: PositionedMark,
  spacing: number,
): string {
  const x = Math.round(left);
  switch (mark.style) {
    case 'bullishGap':
    case 'bearishGap':
    case 'dealingRange':
      return buildRectangle(x, right, top, bottom);
    case 'bullishBlock':
    case 'bearishBlock':
      return buildRectangle(x - 0.5, right - 0.5, top + 0.5, bottom + 0.5);
    case 'liquidity':
    case 'periodLevel':
      return `M${x} ${top + 0.5}H${right}`;
    case 'sweep': {
      const radius = SWEEP_RING_RADIUS;
      const arc = `a${radius} ${radius} 0 1 0`;
      const ring = `${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
      return `M${x} ${top + 0.5}H${(right - radius).toFixed(1)}${ring}`;
    }
    case 'displacement': {
      const margin = DISPLACEMENT_MARGIN;
      const width = (spacing + 2 * margin).toFixed(1);
      const haloLeft = (left - spacing / 2 - margin).toFixed(1);
      return `M${haloLeft} ${top - margin}h${width}V${bottom + margin + 1}h-${width}z`;
    }
    case 'daySeparator':
    case 'weekSeparator':
      return `M${Math.floor(left - spacing / 2) + 0.5} 0V${bottom}`;
  }
}

/** Joins the marks of each style into one SVG path. */
export function buildOverlayPaths(
  positionedMarks: readonly PositionedMark[],
  candleSpacing: number,
): Map<MarkStyle, string> {
  const pathsByStyle = new Map<MarkStyle, string>();
  for (const positionedMark of positionedMarks) {
    const { style } = positionedMark.mark;
    const path = buildMarkPath(positionedMark, candleSpacing);
    pathsByStyle.set(style, (pathsByStyle.get(style) ?? '') + path);
  }
  return pathsByStyle;
}
