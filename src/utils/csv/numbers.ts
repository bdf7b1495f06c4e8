import { RejectionError } from './rejection';

export type DecimalSeparator = '.' | ',';
export type Volume = 'positive' | 'zero' | 'unreported';

// A currency sign or code. U+FFFD stands for a sign that was not saved as Unicode.
const CURRENCY = String.raw`(?:[A-Z]{0,2}[$¢£¥\u20a0-\u20bf\ufffd]|[A-Z]{3}|kr\.?|zł|Rs\.?)`;
const SPACE_OR_APOSTROPHE = String.raw` \u00a0\u202f\ufffd'’`;

/** Captures the sign, the integer digits with their separators, the fraction and the exponent. */
function createPricePattern(decimalSeparator: string, groupSeparator: string): RegExp {
  const separator = `[${groupSeparator}${SPACE_OR_APOSTROPHE}]`;
  // Indian grouping has pairs of digits before the last three.
  const integer = String.raw`\d*|[1-9]\d{0,2}(?:${separator}\d{2,3})*${separator}\d{3}`;
  return new RegExp(
    String.raw`^(-?)(?:${CURRENCY}\s*)?(${integer})(?:[${decimalSeparator}](\d*))?([eE][+-]?\d+)?(?:\s*${CURRENCY})?$`,
  );
}

const PRICE_PATTERNS = { '.': createPricePattern('.', ','), ',': createPricePattern(',', '.') };
/** Bounds the time that a pattern spends on a cell of other text. */
const MAXIMUM_PRICE_LENGTH = 64;
const COMMON_POINT_PRICE = /^[1-9]\d?\d?,\d\d\d(?:\.|$)/;
const COMMON_COMMA_PRICE = /^(?:[1-9]\d?\d?\.\d\d\d|\d+)(?:,\d+)?$/;
const NON_DIGITS = /\D/g;
const DIGIT = /\d/;

export function hasDigit(text: string): boolean {
  return DIGIT.test(text);
}

/** Reads the usual spellings at about half the cost of PRICE_PATTERNS. Returns 0 or NaN for others. */
function parseCommonPrice(text: string, decimalSeparator: DecimalSeparator): number {
  if (decimalSeparator === ',')
    return COMMON_COMMA_PRICE.test(text) ? Number(text.replace('.', '').replace(',', '.')) : 0;
  return Number(text.includes(',') && COMMON_POINT_PRICE.test(text) ? text.replace(',', '') : text);
}

/** Returns NaN unless `text` is a number written with `decimalSeparator`. */
export function parsePrice(text: string, decimalSeparator: DecimalSeparator): number {
  const commonPrice = parseCommonPrice(text, decimalSeparator);
  if (commonPrice > 0) return commonPrice;

  const match = text.length <= MAXIMUM_PRICE_LENGTH && PRICE_PATTERNS[decimalSeparator].exec(text);
  if (!match) return NaN;
  const integer = match[2] ?? '';
  const digits = integer.length > 3 ? integer.replace(NON_DIGITS, '') : integer;
  return Number(`${match[1]}${digits}.${match[3] ?? ''}${match[4] ?? ''}`);
}

export function isNumeric(text: string): boolean {
  return !Number.isNaN(parsePrice(text, '.')) || !Number.isNaN(parsePrice(text, ','));
}

const POSITIVE_VOLUME = /^[^−\-1-9]*[1-9]/;
const ZERO_VOLUME = /^0[0.,]*\s*([KMB]|E[+-]?\d+)?$/i;

/** The rules only compare a volume with zero, so its separators and suffix need no parsing. */
export function classifyVolume(text: string): Volume {
  if (ZERO_VOLUME.test(text)) return 'zero';
  return POSITIVE_VOLUME.test(text) ? 'positive' : 'unreported';
}

/** Returns the separator with which more of `cells` can be read, or undefined for a tie. */
function findReadableSeparator(cells: readonly string[]): DecimalSeparator | undefined {
  const countReadableCells = (separator: DecimalSeparator): number =>
    cells.filter((cell) => !Number.isNaN(parsePrice(cell, separator))).length;
  const difference = countReadableCells('.') - countReadableCells(',');
  if (difference === 0) return undefined;
  return difference > 0 ? '.' : ',';
}

interface SeparatorEvidence {
  priceCells: readonly string[];
  /** Volumes and percentage changes, which settle prices such as 119.380. */
  otherCells: readonly string[];
  languageSeparator: DecimalSeparator | undefined;
  delimiter: string;
}

const MAGNITUDE_OR_PERCENT = /^\+|\s*[KMB%]$/gi;

export function detectDecimalSeparator({
  priceCells,
  otherCells,
  languageSeparator,
  delimiter,
}: SeparatorEvidence): DecimalSeparator {
  const readableSeparator =
    findReadableSeparator(priceCells) ??
    findReadableSeparator(otherCells.map((cell) => cell.replace(MAGNITUDE_OR_PERCENT, '')));
  if (readableSeparator) return readableSeparator;

  // Every separator is now followed by three digits.
  const example = priceCells.find((cell) => /\d[.,]\d/.test(cell));
  if (example === undefined) return '.';
  const hasComma = example.includes(',');
  const crossesOneThousand = priceCells.some((cell) => /^\D*9\d\d\D*$/.test(cell));
  if (crossesOneThousand) return hasComma ? '.' : ',';
  if (languageSeparator) return languageSeparator;
  if (!hasComma) return '.';
  if (delimiter === ';') return ',';
  throw new RejectionError({ cause: 'ambiguous-number-format', example });
}
