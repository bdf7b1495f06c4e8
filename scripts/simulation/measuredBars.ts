import { getElement } from '../../src/utils/arrays';
import type { Candle } from '../../src/utils/candle';
import type { OpenKind, ScheduledBar } from '../../src/utils/simulation/tradingCalendar';

/** A candle with its distances as log returns. */
export interface MeasuredBar extends Candle {
  barOfWeek: number;
  /** 'continuous' marks every gap that is left out: weekly bars, contract rolls, missing data. */
  openKind: OpenKind;
  gap: number;
  /** From open to close, signed. */
  body: number;
  range: number;
  upperWick: number;
  lowerWick: number;
  /** The candle before this one. */
  previous: Candle;
}

export const WINDOW_LENGTH = 52;

/** Keeps ratios finite on a bar whose high equals its low. */
const MINIMUM_RANGE = 1e-4;

/** Measures each candle but the first, which has no previous close. */
export function measureBars(
  candles: readonly Candle[],
  scheduledBars: readonly ScheduledBar[],
): MeasuredBar[] {
  return candles.slice(1).map(({ t, o, h, l, c }, previousIndex) => {
    const previous = getElement(candles, previousIndex);
    const { barOfWeek, openKind } = getElement(scheduledBars, previousIndex + 1);
    return {
      t,
      o,
      h,
      l,
      c,
      barOfWeek,
      openKind,
      gap: openKind === 'continuous' ? 0 : Math.log(o / previous.c),
      body: Math.log(c / o),
      range: Math.max(Math.log(h / l), MINIMUM_RANGE),
      upperWick: Math.log(h / Math.max(o, c)),
      lowerWick: Math.log(Math.min(o, c) / l),
      previous,
    };
  });
}

export function isSessionOpen({ openKind }: MeasuredBar): boolean {
  return openKind === 'overnight' || openKind === 'weekend';
}

/** Lists the windows of WINDOW_LENGTH bars that start every `stride` bars. */
export function listWindows(bars: readonly MeasuredBar[], stride: number): MeasuredBar[][] {
  const windowCount = Math.floor((bars.length - WINDOW_LENGTH) / stride) + 1;
  return Array.from({ length: windowCount }, (_, index) =>
    bars.slice(index * stride, index * stride + WINDOW_LENGTH),
  );
}
