import { getElement } from '../arrays';
import type { Candle, Timeframe } from '../candle';
import { formatUtc } from '../dateFormat';
import { DAY_MS } from '../durations';
import { convertIndexToX, type ChartFrame } from './chartFrame';

export interface DateTick {
  x: number;
  label: string;
}

export const DATE_LABEL_WIDTH = 60;

const PERIOD_STEPS = [1, 2, 3, 4, 6, 12, 24];
const MAXIMUM_PERIOD_STEP = 48;

function getDayNumber({ t }: Candle): number {
  return Math.floor(Date.parse(t) / DAY_MS);
}

function getMonthNumber({ t }: Candle): number {
  return Number(t.slice(0, 4)) * 12 + Number(t.slice(5, 7)) - 1;
}

function getLabelPattern(timeframe: Timeframe, showsYear: boolean): string {
  if (timeframe === 'H4') return 'd MMM';
  return showsYear ? 'MMM yyyy' : 'MMM';
}

/**
 * Labels the first candle of every few months, or days on 4H. The periods are multiples of a fixed
 * step, so that a label stays on its candle as the chart advances.
 */
export function computeDateTicks(
  candles: readonly Candle[],
  frame: ChartFrame,
  timeframe: Timeframe,
  showsYear: boolean,
): DateTick[] {
  const periodNumbers = candles.map(timeframe === 'H4' ? getDayNumber : getMonthNumber);
  const periodCount = getElement(periodNumbers, candles.length - 1) - getElement(periodNumbers, 0);
  const periodWidth = (frame.candleSpacing * candles.length) / Math.max(1, periodCount);
  const periodStep =
    PERIOD_STEPS.find((step) => step * periodWidth >= DATE_LABEL_WIDTH) ?? MAXIMUM_PERIOD_STEP;

  const dateTicks: DateTick[] = [];
  let minimumX = DATE_LABEL_WIDTH / 2;
  let previousGroup: number | undefined;
  periodNumbers.forEach((periodNumber, index) => {
    const group = Math.floor(periodNumber / periodStep);
    const startsGroup = previousGroup !== undefined && group !== previousGroup;
    previousGroup = group;
    if (!startsGroup) return;
    const x = convertIndexToX(frame, index);
    if (x < minimumX) return;
    dateTicks.push({
      x,
      label: formatUtc(getElement(candles, index).t, getLabelPattern(timeframe, showsYear)),
    });
    minimumX = x + DATE_LABEL_WIDTH;
  });
  return dateTicks;
}
