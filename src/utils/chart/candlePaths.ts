import type { Candle } from '../candle';
import type { ChartFrame } from './chartFrame';
import type { PriceScale } from './priceScale';

const MAXIMUM_BODY_FRACTION = 0.8;

/** Returns widths in device pixels. They have the same parity, so that the wick is centered. */
export function computeCandleWidths(
  candleSpacing: number,
  pixelRatio: number,
): { wickWidth: number; bodyWidth: number } {
  const wickWidth = Math.max(1, Math.floor(pixelRatio));
  const maximumBodyWidth = candleSpacing * pixelRatio * MAXIMUM_BODY_FRACTION;
  const sideWidth = Math.max(0, Math.floor((maximumBodyWidth - wickWidth) / 2));
  return { wickWidth, bodyWidth: wickWidth + 2 * sideWidth };
}

/** Builds one filled SVG path for each candle color, in whole device pixels. */
export function buildCandlePaths(
  candles: readonly Candle[],
  frame: ChartFrame,
  scale: PriceScale,
  pixelRatio: number,
): { bullPath: string; bearPath: string } {
  const { wickWidth, bodyWidth } = computeCandleWidths(frame.candleSpacing, pixelRatio);
  const sideWidth = (bodyWidth - wickWidth) / 2;
  // This loop runs on every tap, so both scales are reduced to a multiplication beforehand.
  const { maximum } = scale;
  const pixelsPerPrice = (scale.height * pixelRatio) / (maximum - scale.minimum);
  const spacing = frame.candleSpacing * pixelRatio;
  const closeWick = `h${-wickWidth}z`;
  const closeBody = `h${-bodyWidth}z`;

  let bullPath = '';
  let bearPath = '';
  let x = frame.candlesLeft * pixelRatio + (spacing - wickWidth) / 2;
  for (const { o, h, l, c } of candles) {
    const isBullish = c >= o;
    const wickLeft = Math.round(x);
    const highY = Math.round((maximum - h) * pixelsPerPrice);
    const lowY = Math.round((maximum - l) * pixelsPerPrice);
    const bodyTop = Math.round((maximum - (isBullish ? c : o)) * pixelsPerPrice);
    const bodyBottom = Math.round((maximum - (isBullish ? o : c)) * pixelsPerPrice);
    const bodyHeight = Math.max(bodyBottom - bodyTop, wickWidth);
    const wick = `M${wickLeft} ${highY}h${wickWidth}V${lowY}${closeWick}`;
    const body = `M${wickLeft - sideWidth} ${bodyTop}h${bodyWidth}v${bodyHeight}${closeBody}`;
    if (isBullish) bullPath += wick + body;
    else bearPath += wick + body;
    x += spacing;
  }
  return { bullPath, bearPath };
}
