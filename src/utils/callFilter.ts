import type { Call } from './call';
import type { CallChunk } from './callChunks';

/** Returns the calls on `sourceId`, or all calls if it is null, oldest first. */
export function listCalls(chunks: readonly CallChunk[], sourceId: string | null): Call[] {
  // concat copies whole arrays, and is several times faster than flatMap without a JIT.
  const calls = ([] as Call[]).concat(...chunks.map((chunk) => chunk.calls));
  return sourceId === null ? calls : calls.filter((call) => call.sourceId === sourceId);
}

export function listMisses(calls: readonly Call[]): Call[] {
  return calls.filter((call) => !call.correct);
}

/** Returns the page that contains `callIndex`, newest first. The first page has the latest calls. */
export function listPageCalls(
  calls: readonly Call[],
  callIndex: number,
  pageLength: number,
): Call[] {
  const pageIndex = Math.floor((calls.length - 1 - callIndex) / pageLength);
  const endIndex = calls.length - pageIndex * pageLength;
  return calls.slice(Math.max(0, endIndex - pageLength), endIndex).reverse();
}
