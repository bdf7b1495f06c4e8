// Intl.NumberFormat is a native call on Hermes, too slow for the labels of every chart update.
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Formats `value` with comma thousands separators and exactly `decimalCount` decimals. */
export function formatNumber(value: number, decimalCount = 0): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const integerLength = decimalCount === 0 ? digits.length : digits.length - decimalCount - 1;
  const sign = value < 0 && Number(digits) !== 0 ? '−' : '';
  return (
    sign +
    digits.slice(0, integerLength).replace(THOUSANDS_BOUNDARY, ',') +
    digits.slice(integerLength)
  );
}

/** Formats a count with a regular English noun: "1 candle", "2,603 candles". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
