import { HOUR_MS, MINUTE_MS } from '../durations';
import type { DateOrder, TimeParser } from './barTime';

/** The prefixes of each month's name in English and the main European languages. */
const MONTH_PATTERNS = [
  /^(jan|ene|gen|jän)/i,
  /^(feb|fev|fév)/i,
  /^(mar|mär|mrz|mrt)/i,
  /^(apr|abr|avr)/i,
  /^(may|mai|mag|mei)/i,
  /^(jun|juin|giu)/i,
  /^(jul|juil|lug)/i,
  /^(aug|ago|aoû)/i,
  /^(sep|set)/i,
  /^(oct|okt|out|ott)/i,
  /^nov/i,
  /^(dec|dez|dic|déc)/i,
];

const WEEKDAY = String.raw`(?:[a-z]{3,9}\.?,? )?`;
const MONTH_NAME = String.raw`([a-zäéû]{3,10})\.?`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
const YEAR = String.raw`([12]\d{3}|\d\d)(?!\d)`;
/** Groups 4 to 7: the hour, minute, second and AM or PM. */
const CLOCK = String.raw`(?:[T ,_]*(\d\d?)(?:[:.]?(\d\d)(?:[:.]?(\d\d)(?:[.,]\d+)?)?)?(?:[\s-]?([AP]M))?)?`;
/** Groups 8 to 11: a name of UTC, and an offset's sign, hours and minutes. Other names are ignored. */
const ZONE = String.raw` ?(Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?(?: ?[a-z(][\w/ ()]*)?`;

const TWO_DIGIT_YEAR_PIVOT = 50;

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length > 2) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function parseMonth(text: string): number {
  return text.length > 2
    ? MONTH_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1
    : Number(text);
}

/** Returns the start of the day in Unix milliseconds, or NaN if the date does not exist. */
export function parseDate(yearText = '', monthText = '', dayText = ''): number {
  const year = parseYear(yearText);
  const month = parseMonth(monthText);
  const day = Number(dayText);
  if (month < 1 || month > 12 || day < 1) return NaN;
  const dateMs = Date.UTC(year, month - 1, day);
  return day <= 28 || dateMs < Date.UTC(year, month, 1) ? dateMs : NaN;
}

function parseClock(match: RegExpExecArray): number {
  const writtenHour = Number(match[4] ?? 0);
  const minute = Number(match[5] ?? 0);
  const second = Number(match[6] ?? 0);
  if (writtenHour > 24 || minute > 59 || second > 59) return NaN;
  const meridiem = match[7]?.toUpperCase();
  const hour = meridiem ? (writtenHour % 12) + (meridiem === 'PM' ? 12 : 0) : writtenHour;
  return hour * HOUR_MS + minute * MINUTE_MS + second * 1000;
}

function parseOffset(match: RegExpExecArray): number | null {
  if (!match[9]) return match[8] ? 0 : null;
  const offsetMs = Number(match[10]) * HOUR_MS + Number(match[11] ?? 0) * MINUTE_MS;
  return match[9] === '-' ? -offsetMs : offsetMs;
}

type DateReader = (match: RegExpExecArray, dateOrder: DateOrder) => number;

const readYearFirst: DateReader = (match) => parseDate(match[1], match[2], match[3]);
const readDayFirst: DateReader = (match) => parseDate(match[3], match[2], match[1]);
const readMonthFirst: DateReader = (match) => parseDate(match[3], match[1], match[2]);
const readYearAndMonth: DateReader = (match) => parseDate(match[1], match[2], '1');
const readMonthAndYear: DateReader = (match) => parseDate(match[2], match[1], '1');
const readInFileOrder: DateReader = (match, dateOrder) =>
  (dateOrder === 'dayFirst' ? readDayFirst : readMonthFirst)(match, dateOrder);

/** `datePattern` has three groups, which `readDate` interprets. */
function createCalendarParser(datePattern: string, readDate: DateReader): TimeParser {
  const pattern = new RegExp(`^${datePattern}${CLOCK}${ZONE}$`, 'i');
  return (text, dateOrder) => {
    const match = pattern.exec(text);
    if (!match) return undefined;
    const offsetMs = parseOffset(match);
    const timeMs = readDate(match, dateOrder) + parseClock(match) - (offsetMs ?? 0);
    return Number.isNaN(timeMs) ? undefined : { timeMs, offsetMs };
  };
}

/** A date such as 03/06/2024, whose first two groups are the day and the month in either order. */
export const YEAR_LAST_DATE = String.raw`${WEEKDAY}(\d\d?)[-/.] ?(\d\d?)[-/.] ?${YEAR}`;

/** These formats cannot be mistaken for each other, so one file may mix them. */
export const TEXT_PARSERS = [
  createCalendarParser(
    String.raw`([12]\d{3})[-/.年년] ?(\d\d?|[a-z]{3})[-/.月월] ?(\d\d?)(?!\d)[日일]?`,
    readYearFirst,
  ),
  createCalendarParser(YEAR_LAST_DATE, readInFileOrder),
  createCalendarParser(`${WEEKDAY}${DAY}[-/. ]*${MONTH_NAME}[-/, ]*${YEAR}`, readDayFirst),
  createCalendarParser(`${WEEKDAY}${MONTH_NAME}[-/ ]${DAY}[-/, ]+${YEAR}`, readMonthFirst),
  // Months are read so that a monthly file is rejected for its timeframe, not for its dates.
  createCalendarParser(String.raw`([12]\d{3})[-/](\d\d)()$`, readYearAndMonth),
  createCalendarParser(String.raw`${MONTH_NAME}[- ]([12]\d{3})()$`, readMonthAndYear),
];

export const parseCompactTime = createCalendarParser(
  String.raw`((?:19|20)\d\d)(\d\d)(\d\d)(?:\.0+)?(?=\D|$|\d{4})`,
  readYearFirst,
);
