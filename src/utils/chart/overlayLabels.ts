import type { Candle } from '../candle';
import type { ChartFrame } from './chartFrame';
import { LABEL_TEXT_WIDTHS, type LabelText, type MarkStyle } from './overlayMark';
import type { Bounds, PositionedMark } from './overlayPaths';
import type { PriceScale } from './priceScale';

export interface OverlayLabel extends Bounds {
  text: LabelText;
  style: MarkStyle;
}

interface Plot {
  visibleCandles: readonly Candle[];
  frame: ChartFrame;
  scale: PriceScale;
}

const LABEL_HEIGHT = 14;
const LABEL_PADDING = 2;
const CLEARANCE = 2;
/** How far left of its mark a label may end and still read as belonging to it. */
const MAXIMUM_MARK_DISTANCE = 8;

/** Returns the y coordinates at which the label's top may lie, best first. */
function listLabelTops({ mark, top, bottom }: PositionedMark): number[] {
  // Period levels often lie close together, so each label sits on its own line.
  if (mark.style === 'periodLevel') return [top - LABEL_HEIGHT / 2];
  const above = top - LABEL_HEIGHT - 1;
  const below = bottom + 2;
  const isAbove = mark.outerSide === 'above';
  if (top === bottom) return isAbove ? [above, below] : [below, above];
  const outside = isAbove ? above : below;
  if (bottom - top < LABEL_HEIGHT + 2)
    return [Math.round((top + bottom - LABEL_HEIGHT) / 2), outside];
  return [isAbove ? top + 1 : bottom - LABEL_HEIGHT - 1, outside];
}

/** Returns the left edge of a label or candle that `bounds` overlaps, or undefined. */
function findObstacleLeft(
  { left, right, top, bottom }: Bounds,
  labels: readonly OverlayLabel[],
  { visibleCandles, frame, scale }: Plot,
): number | undefined {
  const { candlesLeft, candleSpacing } = frame;
  const pricePerPoint = (scale.maximum - scale.minimum) / scale.height;
  const topPrice = scale.maximum - top * pricePerPoint;
  const bottomPrice = scale.maximum - bottom * pricePerPoint;
  const firstIndex = Math.max(0, Math.floor((left - candlesLeft) / candleSpacing));
  const endIndex = (right - candlesLeft) / candleSpacing;
  for (let index = firstIndex; index < endIndex; index += 1) {
    const candle = visibleCandles[index];
    if (candle && candle.h > bottomPrice && candle.l < topPrice) {
      return candlesLeft + index * candleSpacing;
    }
  }
  return labels.find(
    (label) => label.top < bottom && label.bottom > top && label.left < right && label.right > left,
  )?.left;
}

/** Slides each text leftward along each side of the mark, and returns the first free position. */
function findLabel(
  positionedMark: PositionedMark,
  labels: readonly OverlayLabel[],
  plot: Plot,
): OverlayLabel | undefined {
  const { labelTexts, style } = positionedMark.mark;
  const { slotLeft, plotHeight } = plot.frame;
  for (const text of labelTexts) {
    const width = LABEL_TEXT_WIDTHS[text] + 2 * LABEL_PADDING;
    const minimumRight = Math.max(width + CLEARANCE, positionedMark.left - MAXIMUM_MARK_DISTANCE);
    for (const top of listLabelTops(positionedMark)) {
      const bottom = top + LABEL_HEIGHT;
      if (top < 0 || bottom > plotHeight) continue;
      let right = Math.floor(Math.min(slotLeft - CLEARANCE, positionedMark.right + width / 2));
      while (right >= minimumRight) {
        const label = { text, style, left: right - width, right, top, bottom };
        const obstacleLeft = findObstacleLeft(label, labels, plot);
        if (obstacleLeft === undefined) return label;
        right = Math.floor(obstacleLeft - CLEARANCE);
      }
    }
  }
  return undefined;
}

/**
 * Labels the marks in order. A label is omitted if it would cover a candle or another label, or
 * repeat the label of an earlier mark of the same style.
 */
export function layOutLabels(
  positionedMarks: readonly PositionedMark[],
  plot: Plot,
): OverlayLabel[] {
  const labels: OverlayLabel[] = [];
  for (const positionedMark of positionedMarks) {
    const { style, labelTexts } = positionedMark.mark;
    if (labels.some((label) => label.style === style && labelTexts.includes(label.text))) continue;
    const label = findLabel(positionedMark, labels, plot);
    if (label) labels.push(label);
  }
  return labels;
}
