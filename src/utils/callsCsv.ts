import { unparse, type UnparseConfig } from 'papaparse';
import type { Call } from './call';
import { DIRECTION_ADJECTIVES } from './callText';
import { TIMEFRAME_LABELS } from './candle';
import { getSourceKind } from './sources';

// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

const COLUMN_NAMES = [
  'market',
  'market_type',
  'timeframe',
  'called_at',
  'candle_number',
  'candle_time',
  'threshold',
  'call',
  'actual',
  'correct',
  'run_up',
  'run_down',
  'repeat',
  'contexts',
];

const UNPARSE_CONFIG: UnparseConfig = {
  newline: LINE_BREAK,
  // The library's default pattern does not match a value that contains a line break.
  escapeFormulae: /^[\s=+\-@]/,
  // The market is the only user-supplied text. As a quoted first column, it also stays one cell
  // in a spreadsheet that splits lines at semicolons.
  quotes: [true],
};

export const CSV_HEADER = BYTE_ORDER_MARK + COLUMN_NAMES.join(',') + LINE_BREAK;

/** Returns the values in the order of COLUMN_NAMES. */
function createRow(call: Call): (string | number | boolean | null)[] {
  const sourceKind = getSourceKind(call.sourceId);
  return [
    call.sourceName,
    sourceKind,
    TIMEFRAME_LABELS[call.timeframe],
    call.at,
    call.candleIndex + 1,
    sourceKind === 'simulated' ? null : call.candleTime,
    call.threshold,
    DIRECTION_ADJECTIVES[call.guess],
    DIRECTION_ADJECTIVES[call.actual],
    call.correct,
    call.runUp,
    call.runDown,
    call.isRepeat,
    call.contextTags.join(' '),
  ];
}

/** Formats one CSV record for each of `calls`, which must not be empty. Each ends in a line break. */
export function formatCsvRows(calls: readonly Call[]): string {
  // Unlike +, join flattens the concatenated string now, and not with all other batches at the end.
  return [unparse(calls.map(createRow), UNPARSE_CONFIG), LINE_BREAK].join('');
}
