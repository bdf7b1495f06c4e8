import { createTimes, formatIsoTime, parseLines } from '../../../test/csvFiles';
import { classifyVolume, parsePrice } from './numbers';

const ENGLISH_NAMES = ['Date', 'Open', 'High', 'Low', 'Close', 'Volume'];
const PORTUGUESE_NAMES = ['Data', 'Abertura', 'Máxima', 'Mínima', 'Último', 'Vol.'];

function parseFlatPrices(price: string, { names = ENGLISH_NAMES, delimiter = ',', volume = '' }) {
  const rows = createTimes(30).map((timeMs) => [
    formatIsoTime(timeMs),
    ...Array(4).fill(price),
    volume,
  ]);
  return parseLines([names, ...rows].map((row) => row.map((cell) => `"${cell}"`).join(delimiter)));
}

test.each([
  ['1.1816978454589844', '.', 1.1816978454589844],
  ['1.234e-05', '.', 0.00001234],
  ['1,234E-05', ',', 0.00001234],
  ['12,34,567.5', '.', 1_234_567.5],
  ['US$ 1,234', '.', 1234],
  ['1 234,5 USD', ',', 1234.5],
  ['-$5', '.', -5],
  ['1,5', '.', NaN],
  ['1,234.5', ',', NaN],
  ['1.234,5', '.', NaN],
  ['1.5', ',', NaN],
  ['about 5', '.', NaN],
  ['', '.', NaN],
])('"%s" with the decimal separator "%s" is %d', (text, separator, expectedPrice) => {
  expect(parsePrice(text, separator)).toBe(expectedPrice);
});

test.each([
  ['119.380', {}, 119.38],
  ['119.380', { volume: '3,66M' }, 119_380],
  ['119.380', { names: PORTUGUESE_NAMES }, 119_380],
  ['119,380', { volume: '1,234,567' }, 119_380],
  ['119,380', { delimiter: ';' }, 119.38],
  ['0,380', {}, 0.38],
])('%s in a file with %j is %d', (price, options, expectedPrice) => {
  expect(parseFlatPrices(price, options).candles[0].o).toBe(expectedPrice);
});

test('prices on both sides of 1,000 show the thousands separator', () => {
  const rows = createTimes(30).map((timeMs) => `${formatIsoTime(timeMs)};998;1.002;997;1.001`);
  expect(parseLines(rows).candles[0]).toMatchObject({ o: 998, h: 1002 });
});

test('a comma that nothing in the file explains is rejected', () => {
  expect(parseFlatPrices('119,380', {}).rejection).toEqual({
    cause: 'ambiguous-number-format',
    example: '119,380',
  });
});

test.each([
  ['unreported', ['', '-', 'N/A', 'null', '-1', '-1.0', '−1']],
  ['zero', ['0', '0.00000000', '0,00K', '0E-8']],
  ['positive', ['1', '0.1', '0,02K', '1,234', '2.23M']],
])('classifies %s volumes', (expectedVolume, texts) => {
  expect(texts.map(classifyVolume)).toEqual(texts.map(() => expectedVolume));
});

test.each([
  ['1.1816978454589844', 5],
  ['0.00001234', 8],
  ['79.629997', 2],
  ['104961.7643910694', 2],
  ['4307.25', 2],
  ['71500', 0],
  ['1e-30', 20],
])('%s is displayed with %i decimals', (price, expectedDecimals) => {
  expect(parseFlatPrices(price, {}).summary.priceDecimals).toBe(expectedDecimals);
});
