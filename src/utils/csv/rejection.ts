import type { PriceColumn } from './columnNames';

/** Why a file is refused, with the values that the message to the user names. */
export type Rejection =
  | { cause: 'file-limit' | 'empty-file' | 'binary-file' | 'line-too-long' | 'no-table' }
  | { cause: 'too-many-bars' | 'close-only' }
  | { cause: 'file-too-large'; sizeInBytes: number }
  | { cause: 'missing-column'; missingColumns: (PriceColumn | 'time')[]; headerNames: string[] }
  | { cause: 'multiple-symbols'; symbols: string[] }
  | { cause: 'unreadable-dates' | 'ambiguous-number-format'; example: string }
  | { cause: 'ambiguous-date-order'; examples: string[] }
  | { cause: 'invalid-prices'; invalidRowCount: number; rowCount: number; exampleTime: string }
  | { cause: 'unsupported-timeframe'; gapMs: number }
  | { cause: 'too-few-bars'; candleCount: number };

/** Ends parsing from any stage. parseCsv returns its `rejection`. */
export class RejectionError extends Error {
  constructor(readonly rejection: Rejection) {
    super(`CSV rejected with cause ${rejection.cause}`);
  }
}
