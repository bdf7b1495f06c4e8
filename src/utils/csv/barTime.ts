export type DateOrder = 'dayFirst' | 'monthFirst';

export interface BarTime {
  /** Unix milliseconds. A time without a zone is read as UTC. */
  timeMs: number;
  /** The written offset from UTC, or null if the text states none. */
  offsetMs: number | null;
}

/** Returns undefined unless `text` is a valid time in this format. */
export type TimeParser = (text: string, dateOrder: DateOrder) => BarTime | undefined;
