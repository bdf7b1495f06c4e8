import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import {
  MAXIMUM_CANDLE_COUNT,
  MAXIMUM_FILE_COUNT,
  MAXIMUM_FILE_SIZE_IN_MEGABYTES,
  MINIMUM_CANDLE_COUNT,
} from '../importedFile';
import { formatCount, formatNumber } from '../numberFormat';
import type { Rejection } from './rejection';

export interface RejectionText {
  title: string;
  /** What was found, and what to do. */
  message: string;
}

export const FILE_LIMIT_TEXT: RejectionText = {
  title: `Limit of ${MAXIMUM_FILE_COUNT} files reached`,
  message: 'Delete a file to import another.',
};

const MAXIMUM_QUOTED_LENGTH = 32;
const MAXIMUM_LISTED_NAME_COUNT = 8;
const COLUMN_LABELS = { time: 'Date', open: 'Open', high: 'High', low: 'Low', close: 'Close' };
const GAP_UNITS = [
  { name: 'month', durationMs: 30 * DAY_MS, minimumGapMs: 28 * DAY_MS },
  { name: 'day', durationMs: DAY_MS, minimumGapMs: DAY_MS },
  { name: 'hour', durationMs: HOUR_MS, minimumGapMs: HOUR_MS },
  { name: 'minute', durationMs: MINUTE_MS, minimumGapMs: MINUTE_MS },
];

function quoteText(text: string): string {
  const isLong = text.length > MAXIMUM_QUOTED_LENGTH;
  return `“${isLong ? `${text.slice(0, MAXIMUM_QUOTED_LENGTH)}…` : text}”`;
}

function formatNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAXIMUM_LISTED_NAME_COUNT).map(quoteText).join(', ');
  return names.length > MAXIMUM_LISTED_NAME_COUNT ? `${listedNames} and more` : listedNames;
}

function formatGap(gapMs: number): string {
  const unit = GAP_UNITS.find(({ minimumGapMs }) => gapMs >= minimumGapMs);
  return unit ? formatCount(Math.round(gapMs / unit.durationMs), unit.name) : 'under a minute';
}

/** Joins `labels` as in "Open, High or Low". */
function formatAlternatives(labels: readonly string[]): string {
  return labels.join(', ').replace(/, (\w+)$/, ' or $1');
}

export function describeRejection(rejection: Rejection): RejectionText {
  switch (rejection.cause) {
    case 'file-limit':
      return FILE_LIMIT_TEXT;
    case 'file-too-large':
      return {
        title: 'File too large',
        message: `It’s ${formatNumber(Math.ceil(rejection.sizeInBytes / 1024 / 1024))} MB and the limit is ${MAXIMUM_FILE_SIZE_IN_MEGABYTES} MB. Export a shorter date range, or remove indicators from the chart first.`,
      };
    case 'too-many-bars':
      return {
        title: 'Too many candles',
        message: `It has more than ${formatNumber(MAXIMUM_CANDLE_COUNT)} candles. Export a shorter date range from a weekly, daily or 4-hour chart.`,
      };
    case 'empty-file':
      return {
        title: 'This file is empty',
        message: 'The export or download may not have finished. Export it again.',
      };
    case 'binary-file':
      return {
        title: 'Not a CSV file',
        message:
          'It looks like a workbook, an archive or an image. Unzip it, or open it in your spreadsheet and save it as CSV UTF-8.',
      };
    case 'line-too-long':
      return {
        title: 'Not a table of candles',
        message: 'It has one very long line. Export it as CSV, with one candle on each row.',
      };
    case 'no-table':
      return {
        title: 'No candles found',
        message:
          'No rows have a date followed by prices. Export the chart as CSV, with Date, Open, High, Low and Close columns.',
      };
    case 'missing-column': {
      const labels = rejection.missingColumns.map((column) => COLUMN_LABELS[column]);
      const finding =
        rejection.headerNames.length > 0
          ? `Its columns are ${formatNames(rejection.headerNames)}.`
          : 'It has no header and fewer than four prices on each row.';
      return {
        title: `No ${formatAlternatives(labels)} values found`,
        message: `${finding} Export it with filled columns named Date, Open, High, Low and Close.`,
      };
    }
    case 'close-only':
      return {
        title: 'Closing prices only',
        message:
          'Grading needs each candle’s open, high and low. Switch the chart from a line to candles and export it again.',
      };
    case 'multiple-symbols':
      return {
        title: 'More than one symbol',
        message:
          rejection.symbols.length > 0
            ? `It mixes ${formatNames(rejection.symbols)}. Export one symbol to each file.`
            : 'It has different candles for the same times. Export one symbol to each file, with the time of day if it’s a 4-hour chart.',
      };
    case 'unreadable-dates':
      return {
        title: 'Dates not recognized',
        message: `${rejection.example.trim() === '' ? 'Many rows have no date' : `Couldn’t read ${quoteText(rejection.example)} as a date`}. Write the dates like 2024-03-28, or import the original export.`,
      };
    case 'ambiguous-date-order':
      return {
        title: 'Day and month are unclear',
        message: `${rejection.examples.length > 1 ? `It has dates in both orders: ${formatNames(rejection.examples)}` : `${formatNames(rejection.examples)} could be day first or month first`}. Write the dates like 2024-03-28, or export it again in one go.`,
      };
    case 'ambiguous-number-format':
      return {
        title: 'Prices are unclear',
        message: `The comma in ${quoteText(rejection.example)} could mark thousands or decimals. Save the prices with a decimal point and no thousands separator.`,
      };
    case 'invalid-prices':
      return {
        title: 'Prices don’t form candles',
        message: `${formatNumber(rejection.invalidRowCount)} of ${formatCount(rejection.rowCount, 'row')} have a price that’s unreadable, not above zero, or outside the high and low. The first is ${quoteText(rejection.exampleTime)}. Check that the columns are named Open, High, Low and Close in the right order.`,
      };
    case 'unsupported-timeframe':
      return {
        title: 'Timeframe not supported',
        message: `These candles are ${formatGap(rejection.gapMs)} apart. Switch the chart to weekly, daily or 4-hour and export it again.`,
      };
    case 'too-few-bars':
      return {
        title: 'Not enough candles',
        message: `It has ${formatCount(rejection.candleCount, 'finished candle')} and a drill needs ${MINIMUM_CANDLE_COUNT}. Export a longer date range.`,
      };
  }
}
