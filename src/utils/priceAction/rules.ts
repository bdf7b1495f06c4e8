import type { Candle } from '../candle';

const ATR_LENGTH = 14;
const MINIMUM_GAP_ATR_MULTIPLE = 0.25;
const MINIMUM_DISPLACEMENT_ATR_MULTIPLE = 1.5;
const MINIMUM_DISPLACEMENT_BODY_FRACTION = 0.6;
const EQUAL_LEVEL_ATR_MULTIPLE = 0.1;

// Differences of decimal prices are inexact in binary. The tolerance absorbs that error, so that a
// value exactly on a threshold meets it, and it is far below one price tick.
const RELATIVE_TOLERANCE = 1e-9;

/** Compares with a non-negative `threshold`. Returns false if either parameter is NaN. */
export function isAtLeast(value: number, threshold: number): boolean {
  return value >= threshold * (1 - RELATIVE_TOLERANCE);
}

/** Returns the ATR at each candle. It is NaN, which meets no threshold, before the 14th candle. */
export function computeAverageTrueRanges(candles: readonly Candle[]): number[] {
  let previousClose = candles[0]?.c ?? 0;
  const trueRanges = candles.map(({ h, l, c }) => {
    const trueRange = Math.max(h, previousClose) - Math.min(l, previousClose);
    previousClose = c;
    return trueRange;
  });
  return trueRanges.map((_, lastIndex) => {
    if (lastIndex < ATR_LENGTH - 1) return NaN;
    // A running sum would carry rounding errors forward from candles outside the 14.
    let sum = 0;
    for (let index = lastIndex - ATR_LENGTH + 1; index <= lastIndex; index += 1) {
      sum += trueRanges[index] ?? NaN;
    }
    return sum / ATR_LENGTH;
  });
}

export function computeLatestAtr(candles: readonly Candle[]): number {
  // The first true range of the 14 needs the close before it.
  return computeAverageTrueRanges(candles.slice(-ATR_LENGTH - 1)).at(-1) ?? NaN;
}

export function isBullishGap(
  first: Candle,
  middle: Candle,
  last: Candle,
  middleAtr: number,
): boolean {
  return (
    last.l > first.h &&
    middle.c > middle.o &&
    isAtLeast(last.l - first.h, MINIMUM_GAP_ATR_MULTIPLE * middleAtr)
  );
}

export function isBullishDisplacement({ o, h, l, c }: Candle, previousAtr: number): boolean {
  return (
    c > o &&
    isAtLeast(c - o, MINIMUM_DISPLACEMENT_ATR_MULTIPLE * previousAtr) &&
    isAtLeast(c - o, MINIMUM_DISPLACEMENT_BODY_FRACTION * (h - l))
  );
}

export function isSweepOfHigh({ o, h, c }: Candle, level: number): boolean {
  return o <= level && h > level && c < level;
}

export function areLevelsEqual(firstLevel: number, secondLevel: number, atr: number): boolean {
  return isAtLeast(EQUAL_LEVEL_ATR_MULTIPLE * atr, Math.abs(firstLevel - secondLevel));
}
