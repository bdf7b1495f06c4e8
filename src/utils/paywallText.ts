import { countCurrentStreak, type CallChunk } from './callChunks';
import { countRemainingFreeCalls, FREE_CALL_LIMIT, type Entitlement } from './entitlement';
import { formatCount } from './numberFormat';
import { formatPercent } from './scoreText';

const MINIMUM_NAMED_STREAK = 2;

function describeCarryOver(callChunks: readonly CallChunk[]): string {
  const calls = callChunks.flatMap((chunk) => chunk.calls);
  if (calls.length === 0) return 'One purchase removes the limit for good.';

  const correctCount = calls.filter((call) => call.correct).length;
  const accuracy = formatPercent(correctCount / calls.length);
  const streak = countCurrentStreak(callChunks);
  return streak >= MINIMUM_NAMED_STREAK
    ? `Your ${accuracy} accuracy and streak of ${streak} carry over.`
    : `Your ${accuracy} accuracy carries over.`;
}

/** Describes what is left of the trial, and the record in `callChunks` that a purchase keeps. */
export function describeTrial(entitlement: Entitlement, callChunks: readonly CallChunk[]): string {
  const remainingCount = countRemainingFreeCalls(entitlement);
  const allowance =
    remainingCount === 0
      ? `You’ve used your ${FREE_CALL_LIMIT} free calls.`
      : `You have ${formatCount(remainingCount, 'free call')} left.`;
  return `${allowance} ${describeCarryOver(callChunks)}`;
}
