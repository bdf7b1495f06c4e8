import {
  createRows,
  createTimes,
  formatIsoTime,
  HEADER,
  HOUR_MS,
  parseBytes,
  parseLines,
  PRICES,
} from '../../../test/csvFiles';

const FIRST_CANDLE = { t: '2024-01-08T00:00:00Z', o: 100, h: 106, l: 97, c: 101 };

function parseTable(headerLines: string[], values: string) {
  return parseLines([...headerLines, ...createRows(createTimes(30), () => values)]);
}

test.each([
  ['Date,Open,High,Low,Adj Close,Close', '100,106,97,99,101'],
  ['Date,Price,Open,High,Low,Close', `99,${PRICES}`],
  ['Date,Open,High,Low,Close,High,Low', `${PRICES},200,50`],
  ['Date,Open*,High,Low,Close*,Adj Close**', `${PRICES},99`],
  ['date,1. open,2. high,3. low,4. close', PRICES],
  [
    'Date,Prev Close,Open Price,High Price,Low Price,Last Price,Close Price',
    '98,100,106,97,99,101',
  ],
  ['Index,AAPL.Open,AAPL.High,AAPL.Low,AAPL.Close,AAPL.Adjusted', `${PRICES},99`],
  ['Date,Open (USD),High (USD),Low (USD),Close (USD)', PRICES],
  [',Open,High,Low,Close', PRICES],
  ['time,open,high,low,close,20,50,100,200,0.5,0.618', `${PRICES},1,2,3,4,5,6`],
  ['Date,Open,High,Low,Close,Symbol', `${PRICES},AAA\0`],
  ['日付,終値,始値,高値,安値', '101,100,106,97'],
  ['Date,Open,High,Low,Close,Note', `${PRICES},"two\nlines"`],
])('maps the columns of %s', (header, values) => {
  expect(parseTable([header], values).candles[0]).toEqual(FIRST_CANDLE);
});

test('accented names saved by a Windows spreadsheet are recognized', () => {
  const lines = ['Data,Abertura,Máxima,Mínima,Último', ...createRows(createTimes(30))];
  expect(parseBytes(Buffer.from(lines.join('\n'), 'latin1')).candles[0]).toEqual(FIRST_CANDLE);
});

test('a time column with a longer name is found among other numbers', () => {
  const rows = createTimes(30).map((timeMs, index) => `${index},${timeMs},${PRICES}`);
  expect(parseLines(['id,open_time_ms,open,high,low,close', ...rows]).candles[0]).toEqual(
    FIRST_CANDLE,
  );
});

test('thousands of rows of bare delimiters below the data are skipped', () => {
  const lines = [HEADER, ...createRows(createTimes(30)), ...Array(5000).fill(',,,,,')];
  expect(parseLines(lines).summary).toMatchObject({ candleCount: 30, skippedRowCount: 5000 });
});

test('a title with an unbalanced quote hides no rows', () => {
  expect(parseTable(['"Daily prices', HEADER], PRICES).candles).toHaveLength(30);
});

test('a summary of prices above the header is not data', () => {
  const summaryLines = ['Last,High,Low', '101.5,106.5,97.5,1.2,3.4,5.6'];
  expect(parseTable([...summaryLines, HEADER], PRICES).candles[0]).toEqual(FIRST_CANDLE);
});

test.each([
  ['named', ['<TICKER>,<PER>,<DATE>,<TIME>,<OPEN>,<HIGH>,<LOW>,<CLOSE>']],
  ['unnamed', []],
])('joins %s compact date and time columns', (_, headerLines) => {
  const rows = createTimes(30, 4 * HOUR_MS).map((timeMs) => {
    const [date, clock] = formatIsoTime(timeMs).slice(0, 19).replace(/[-:]/g, '').split('T');
    return `AAPL.US,240,${date},${clock},${PRICES}`;
  });
  expect(parseLines([...headerLines, ...rows]).candles[1]).toEqual({
    ...FIRST_CANDLE,
    t: '2024-01-08T04:00:00Z',
  });
});

test('the date column is used when a spreadsheet has rounded the Unix column', () => {
  const rows = createRows(createTimes(30)).map((row) => `1.70467E+12,${row}`);
  expect(parseLines([`Unix,${HEADER}`, ...rows]).candles[0]).toEqual(FIRST_CANDLE);
});

test.each([
  ['Date,Open,High,Low,Adj Close', PRICES, ['close']],
  ['Date,Open,High,Close,PlotCandle (Low)', '100,106,101,97', ['low']],
  ['Date,Open,High,Low,Close', '100,106,,101', ['low']],
  ['Päivä,Päätös,Ylin,Alin,Avaus', '101,106,97,100', ['open', 'high', 'low', 'close']],
])('%s with the values %s lacks %j', (header, values, missingColumns) => {
  expect(parseTable([header], values).rejection).toMatchObject({
    cause: 'missing-column',
    missingColumns,
  });
});

test('prices without times lack the time column', () => {
  expect(parseLines(['Open,High,Low,Close', PRICES, PRICES]).rejection).toMatchObject({
    missingColumns: ['time'],
  });
});

test.each([['Date,Adj Close'], ['observation_date,DEXUSEU'], ['']])(
  'one price under the header "%s" is close-only',
  (header) => {
    expect(parseTable([header], '101').rejection.cause).toBe('close-only');
  },
);

test('symbols side by side are rejected', () => {
  const headerLines = [
    'Price,Close,Close,High,High,Low,Low,Open,Open',
    'Ticker,AAA,BBB,AAA,BBB,AAA,BBB,AAA,BBB',
  ];
  expect(parseTable(headerLines, '2,2,3,3,1,1,2,2').rejection).toEqual({
    cause: 'multiple-symbols',
    symbols: ['AAA', 'BBB'],
  });
});

test('prose has no table', () => {
  expect(parseLines(['Dear diary,', 'it went up 3 points.']).rejection.cause).toBe('no-table');
});
