import { CONTEXT_RULE, findNotableContexts, type BreakdownEntry } from './breakdown';
import { GUESS_LABELS } from './callText';
import { VERDICT_RULE, type ChanceComparison, type Significance } from './chance';
import type { Direction } from './grading';
import { countMisses, findMostCommonMiss, MINIMUM_MISS_COUNT, type Matrix } from './matrix';
import { formatCount } from './numberFormat';

export const VERDICT_LABELS: Record<Significance, string> = {
  insufficientSample: 'Too early to tell',
  notSignificant: 'Could be chance',
  aboveChance: 'Above chance',
  belowChance: 'Below chance',
};

const OUTCOME_PHRASES: Record<Direction, string> = {
  bull: 'expands bullish',
  flat: 'is flat',
  bear: 'expands bearish',
};

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** The sentences that follow the verdict's label. */
export function describeVerdictDetails({
  callCount,
  interval,
  significance,
}: ChanceComparison): string {
  const intervalText = `Likely between ${formatPercent(interval.lower)} and ${formatPercent(interval.upper)}.`;
  if (significance !== 'insufficientSample') return intervalText;
  const remainingText = `Verdict in ${formatCount(VERDICT_RULE.minimumCallCount - callCount, 'more call')}.`;
  return callCount === 0 ? remainingText : `${intervalText} ${remainingText}`;
}

/** Below MINIMUM_MISS_COUNT misses, says when the sentence will appear. */
export function describeMostCommonMiss(matrix: Matrix): string {
  const miss = findMostCommonMiss(matrix);
  return miss
    ? `You most often call ${GUESS_LABELS[miss.guess]} when the candle ${OUTCOME_PHRASES[miss.actual]}.`
    : `Your most common miss shows after ${MINIMUM_MISS_COUNT} wrong calls. You have ${countMisses(matrix) || 'none'} so far.`;
}

/** Names the strength and the weakness, or says why there is neither. */
export function describeContexts(contexts: readonly BreakdownEntry[]): string {
  const { strength, weakness } = findNotableContexts(contexts);
  const sentences = [
    strength && `Your clearest strength is calling ${strength.label.toLowerCase()}.`,
    weakness && `Your clearest weakness is calling ${weakness.label.toLowerCase()}.`,
  ].filter((sentence) => sentence !== undefined);
  if (sentences.length > 0) return sentences.join(' ');
  return contexts.every(({ verdict }) => verdict.significance === 'insufficientSample')
    ? `A context needs ${CONTEXT_RULE.minimumCallCount} calls before it can count as a strength or a weakness.`
    : 'No context differs clearly from chance yet.';
}
