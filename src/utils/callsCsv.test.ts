import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { createDemoCall } from '../../dev/demoData';
import { CSV_HEADER, formatCsvRows } from './callsCsv';

function exportAndParse(fields) {
  const csvText = CSV_HEADER + formatCsvRows([createDemoCall(80, fields)]);
  return parse(csvText, { header: true, skipEmptyLines: true, newline: '\r\n' }).data;
}

test('each value is under its column name', () => {
  expect(
    exportAndParse({
      sourceId: 'eurusd',
      sourceName: 'EUR/USD',
      timeframe: 'W',
      guess: 'flat',
      contextTags: ['premium', 'afterSweep'],
    }),
  ).toEqual([
    {
      market: 'EUR/USD',
      market_type: 'real',
      timeframe: '1W',
      called_at: '2026-01-05T12:00:00.000Z',
      candle_number: '81',
      candle_time: '2000-01-03T00:00:00Z',
      threshold: '2',
      call: 'flat',
      actual: 'bullish',
      correct: 'false',
      run_up: '286.5',
      run_down: '61.25',
      repeat: 'false',
      contexts: 'premium afterSweep',
    },
  ]);
});

test('a simulated candle has no date', () => {
  expect(exportAndParse({})).toMatchObject([{ market_type: 'simulated', candle_time: '' }]);
});

test.each([
  '=1+1.csv',
  '+1.csv',
  '-1.csv',
  '@SUM(A1).csv',
  '\t=1',
  '\r=1',
  '\n=1',
  ' =1',
  '=1+1\n.csv',
])('the file name %j is prefixed so that it stays text', (sourceName) => {
  expect(exportAndParse({ sourceName })).toMatchObject([{ market: `'${sourceName}` }]);
});

test('a file name stays one cell if lines are split at semicolons', () => {
  const row = formatCsvRows([createDemoCall(0, { sourceName: 'a;=1+1' })]);
  expect(row.startsWith('"a;=1+1",')).toBe(true);
});

test('a file name with any characters after its first letter is read back unchanged', () => {
  const unit = fc.constantFrom(...'a,;"\'=é日 \t\r\n');
  fc.assert(
    fc.property(fc.string({ unit }), (suffix) => {
      expect(exportAndParse({ sourceName: `f${suffix}` })).toMatchObject([
        { market: `f${suffix}`, run_down: '61.25' },
      ]);
    }),
  );
});
