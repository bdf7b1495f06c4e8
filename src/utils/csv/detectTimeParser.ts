import type { TimeParser } from './barTime';
import { parseCompactTime, TEXT_PARSERS } from './calendarTimes';
import { createUnixParser, parseSerialDate } from './numericTimes';
import { holdsForMajority } from './sampling';

export function canParseTime(parser: TimeParser, text: string): boolean {
  return (parser(text, 'dayFirst') ?? parser(text, 'monthFirst')) !== undefined;
}

function combineParsers(parsers: readonly TimeParser[]): TimeParser {
  return (text, dateOrder) => {
    for (const parser of parsers) {
      const time = parser(text, dateOrder);
      if (time) return time;
    }
    return undefined;
  };
}

/**
 * Returns a parser for the column that `sampleCells` come from, or undefined if it holds no times.
 * A column has at most one numeric format, because 20240603 is also a number of Unix seconds.
 */
export function detectTimeParser(sampleCells: readonly string[]): TimeParser | undefined {
  const fitsMajority = (parser: TimeParser): boolean =>
    holdsForMajority(sampleCells, (cell) => canParseTime(parser, cell));
  const parsers = [
    ...TEXT_PARSERS,
    parseCompactTime,
    parseSerialDate,
    createUnixParser(sampleCells),
  ];
  const mainParser = parsers.find((parser) => parser && fitsMajority(parser));
  const parser = combineParsers(mainParser ? [mainParser, ...TEXT_PARSERS] : TEXT_PARSERS);
  return fitsMajority(parser) ? parser : undefined;
}
