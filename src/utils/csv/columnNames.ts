import type { DecimalSeparator } from './numbers';

export const PRICE_COLUMNS = ['open', 'high', 'low', 'close'] as const;
export type PriceColumn = (typeof PRICE_COLUMNS)[number];
export type ColumnRole = PriceColumn | 'time' | 'clock' | 'volume' | 'symbol';

/** Each role has comma-separated names, of which the earliest that a header contains is used. */
interface HeaderLanguage extends Partial<Record<ColumnRole, string>> {
  /** Applies where the numbers themselves do not show which separator is the decimal one. */
  decimalSeparator?: DecimalSeparator;
}

const HEADER_LANGUAGES: Record<string, HeaderLanguage> = {
  english: {
    time:
      'time open, open time, start time, unix, unix time, unix timestamp, timestamp, ts event, ' +
      'date time, gmt time, local time, time utc, time, date, trade date, dtyyyymmdd, ' +
      'day, week, period, start, epoch, ts, t',
    clock: 'time, hour, timestamp',
    open: 'open, open price, opening, opening price, px open, first, o',
    high: 'high, high price, highest, px high, max, h',
    low: 'low, low price, lowest, px low, min, l',
    close:
      'close, close/last, close price, closing, closing price, px last, last, latest, ' +
      'last price, settle, price, c',
    // MetaTrader reports a real volume of 0 beside the tick volume.
    volume: 'tickvol, tick volume, volume, vol, total volume, shares traded, v',
    symbol: 'symbol, ticker, instrument, instrument id, pair, contract, code, name',
  },
  portuguese: {
    time: 'data',
    clock: 'hora',
    open: 'abertura',
    high: 'máxima, máximo, maxima, maximo',
    low: 'mínima, mínimo, minima, minimo',
    close: 'fechamento, fecho, último, ultimo',
    decimalSeparator: ',',
  },
  spanish: {
    time: 'fecha',
    open: 'apertura',
    high: 'máx',
    low: 'mín',
    close: 'cierre',
    volume: 'volumen',
    decimalSeparator: ',',
  },
  italian: { clock: 'ora', high: 'massimo', close: 'chiusura', decimalSeparator: ',' },
  french: {
    clock: 'heure',
    open: 'ouverture, ouv',
    high: 'plus haut, haut',
    low: 'plus bas, bas',
    close: 'clôture, cloture, fermeture, dernier',
    decimalSeparator: ',',
  },
  german: {
    time: 'datum, zeit',
    clock: 'uhrzeit, zeit',
    open: 'eröffnung, eröffnungskurs, eröffn, erster',
    high: 'hoch, tageshoch',
    low: 'tief, tagestief',
    close: 'schluss, schlusskurs, zuletzt, letzter',
    decimalSeparator: ',',
  },
  dutch: { high: 'hoog', low: 'laag', close: 'slot, laatste', decimalSeparator: ',' },
  polish: {
    clock: 'czas',
    open: 'otwarcie',
    high: 'najwyższy, najwyzszy, maks',
    low: 'najniższy, najnizszy',
    close: 'zamknięcie, zamkniecie, ostatnio',
    volume: 'wolumen, wol',
  },
  turkish: {
    time: 'tarih',
    open: 'açılış',
    high: 'yüksek',
    low: 'düşük',
    close: 'kapanış, şimdi',
    volume: 'hacim, hac',
    decimalSeparator: ',',
  },
  indonesian: {
    time: 'tanggal',
    open: 'pembukaan',
    high: 'tertinggi',
    low: 'terendah',
    close: 'penutupan, terakhir',
    decimalSeparator: ',',
  },
  russian: {
    time: 'дата',
    clock: 'время',
    open: 'открытие, откр',
    high: 'максимум, макс',
    low: 'минимум, мин',
    close: 'закрытие, закр, цена',
    volume: 'объём, объем',
    decimalSeparator: ',',
  },
  chinese: {
    time: '日期, 时间',
    clock: '时间',
    open: '开盘, 开盘价, 開盤, 開盤價, 開市',
    high: '最高, 最高价, 最高價, 高',
    low: '最低, 最低价, 最低價, 低',
    close: '收盘, 收盘价, 收盤, 收盤價, 收市',
    volume: '成交量, 交易量',
    decimalSeparator: '.',
  },
  japanese: {
    time: '日付, 日付け',
    open: '始値',
    high: '高値',
    low: '安値',
    close: '終値',
    volume: '出来高',
    decimalSeparator: '.',
  },
  korean: {
    time: '날짜, 일자',
    open: '시가',
    high: '고가',
    low: '저가',
    close: '종가',
    volume: '거래량',
    decimalSeparator: '.',
  },
};

// A leading number such as "1. ", and all but ASCII letters, digits, % and non-Latin scripts.
const IGNORED_NAME_CHARACTERS = /^\d+\. |[^a-z\d%\u0400-\u04ff\u3040-\ud7af]/g;

/** Makes `<OPEN>`, `Open*` and `1. open` equal. */
export function normalizeName(name: string): string {
  return name.trim().toLowerCase().replace(IGNORED_NAME_CHARACTERS, '');
}

function listNames(language: HeaderLanguage, role: ColumnRole): string[] {
  return language[role]?.split(', ').map(normalizeName) ?? [];
}

const namesByRole = new Map<ColumnRole, string[]>();

/** Returns the indexes in `normalizedNames` that name `role`, best match first. */
export function findNamedColumns(normalizedNames: readonly string[], role: ColumnRole): number[] {
  const names =
    namesByRole.get(role) ??
    Object.values(HEADER_LANGUAGES).flatMap((language) => listNames(language, role));
  namesByRole.set(role, names);
  return names.map((name) => normalizedNames.indexOf(name)).filter((index) => index >= 0);
}

/** Returns the decimal separator of the language that names the open, if that language has one. */
export function findLanguageSeparator(normalizedOpenName: string): DecimalSeparator | undefined {
  return Object.values(HEADER_LANGUAGES).find((language) =>
    listNames(language, 'open').includes(normalizedOpenName),
  )?.decimalSeparator;
}
