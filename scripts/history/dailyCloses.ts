import Papa from 'papaparse';

/** Closing prices by ISO date (yyyy-MM-dd). */
export type DailyCloses = Map<string, number>;

const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;
const MISSING_VALUES = ['', '.'];

/** Parses a two-column CSV of dates and prices with one header row. Skips missing values. */
export function parseDailyCloses(csvText: string): DailyCloses {
  const rows = Papa.parse<string[]>(csvText, { delimiter: ',', skipEmptyLines: true }).data.slice(
    1,
  );
  const closes: DailyCloses = new Map();
  for (const [date = '', priceText = ''] of rows) {
    if (!ISO_DATE.test(date)) throw new Error(`date "${date}" is not in the format yyyy-MM-dd`);
    if (MISSING_VALUES.includes(priceText)) continue;
    const price = Number(priceText);
    if (!Number.isFinite(price)) throw new Error(`price "${priceText}" on ${date} is not a number`);
    closes.set(date, price);
  }
  if (closes.size === 0) throw new Error('csvText contains no prices');
  return closes;
}

export function sortByDate(closes: DailyCloses): [date: string, close: number][] {
  return [...closes].sort(([leftDate], [rightDate]) => leftDate.localeCompare(rightDate));
}

export function formatDailyCloses(closes: DailyCloses): string {
  return `${Papa.unparse({ fields: ['date', 'close'], data: sortByDate(closes) }, { newline: '\n' })}\n`;
}
