import type { Candle, CandleOpen } from '../candle';
import { splitIntoPeriods, type Period } from '../priceAction/periods';
import type { LabelText, OverlayMark } from './overlayMark';

const SEPARATOR_COUNT = 5;

const SPOKEN_NAMES = {
  PDH: 'Previous day high',
  PDL: 'Previous day low',
  PWH: 'Previous week high',
  PWL: 'Previous week low',
  'Week open': 'Week open',
} satisfies Partial<Record<LabelText, string>>;

type PeriodLabelText = keyof typeof SPOKEN_NAMES;

function markLevel(text: PeriodLabelText, price: number): OverlayMark {
  return {
    style: 'periodLevel',
    startIndex: 0,
    endIndex: null,
    topPrice: price,
    bottomPrice: price,
    labelTexts: [text],
    outerSide: 'above',
    spokenName: SPOKEN_NAMES[text],
  };
}

function markPreviousPeriod(
  periods: readonly Period[],
  highText: PeriodLabelText,
  lowText: PeriodLabelText,
): OverlayMark[] {
  const period = periods.at(-2);
  if (!period?.hasStart) return [];
  return [markLevel(highText, period.high), markLevel(lowText, period.low)];
}

/** Marks the starts of the latest periods, unless the periods are single candles. */
function markSeparators(
  periods: readonly Period[],
  style: 'daySeparator' | 'weekSeparator',
): OverlayMark[] {
  if (periods.every(({ startIndex }, periodIndex) => startIndex <= periodIndex + 1)) return [];
  return periods
    .slice(1)
    .slice(-SEPARATOR_COUNT)
    .map(({ startIndex }) => ({
      style,
      startIndex,
      endIndex: startIndex,
      topPrice: Infinity,
      bottomPrice: -Infinity,
      labelTexts: [],
      outerSide: 'above',
      spokenName: null,
    }));
}

/** Marks the day and week before those of `slot`, the open of its week, and the separators. */
export function markPeriods(closedCandles: readonly Candle[], { t, o }: CandleOpen): OverlayMark[] {
  // The slot's time shows that a period has ended even where a holiday shortened it.
  const { days, weeks } = splitIntoPeriods([...closedCandles, { t, o, h: o, l: o, c: o }]);
  const currentWeek = weeks.at(-1);
  const weekOpen = currentWeek?.hasStart ? closedCandles[currentWeek.startIndex]?.o : undefined;
  return [
    ...markPreviousPeriod(weeks, 'PWH', 'PWL'),
    ...markPreviousPeriod(days, 'PDH', 'PDL'),
    ...(weekOpen === undefined ? [] : [markLevel('Week open', weekOpen)]),
    ...markSeparators(days, 'daySeparator'),
    ...markSeparators(weeks, 'weekSeparator'),
  ];
}
