import type { Call } from './call';

/** A segment of the call log. Chunks, and the calls in each, are ordered oldest first. */
export interface CallChunk {
  index: number;
  calls: Call[];
}

function* iterateNewestFirst(chunks: readonly CallChunk[]): Generator<Call> {
  for (const chunk of [...chunks].reverse()) {
    yield* [...chunk.calls].reverse();
  }
}

/** Returns at most `maximumCount` calls, newest first. */
export function getLatestCalls(chunks: readonly CallChunk[], maximumCount: number): Call[] {
  const latestCalls: Call[] = [];
  for (const call of iterateNewestFirst(chunks)) {
    if (latestCalls.length === maximumCount) break;
    latestCalls.push(call);
  }
  return latestCalls;
}

export function countCurrentStreak(chunks: readonly CallChunk[]): number {
  let streak = 0;
  for (const call of iterateNewestFirst(chunks)) {
    if (!call.correct) break;
    streak += 1;
  }
  return streak;
}
