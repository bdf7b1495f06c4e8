import { Big } from 'big.js';
import type { Call } from './call';
import type { Direction } from './grading';
import { formatNumber } from './numberFormat';

/** The names of the three call buttons. */
export const GUESS_LABELS: Record<Direction, string> = {
  bull: 'Expand bullish',
  flat: 'Flat',
  bear: 'Expand bearish',
};

export const DIRECTION_ADJECTIVES: Record<Direction, string> = {
  bull: 'bullish',
  flat: 'flat',
  bear: 'bearish',
};

const OUTCOME_SENTENCES: Record<Direction, string> = {
  bull: 'It expanded bullish',
  flat: 'It was flat',
  bear: 'It expanded bearish',
};

export function describeResult({ correct, actual }: Pick<Call, 'correct' | 'actual'>): string {
  return `${correct ? 'Right' : 'Wrong'}. ${OUTCOME_SENTENCES[actual]}`;
}

export function describeGradingRule(threshold: number): string {
  return `One side must run at least ${threshold}× the other. Otherwise it’s flat.`;
}

/**
 * Formats the longer run divided by the shorter run. The ratio is truncated, because a flat candle
 * with a ratio of 1.996 must not read as the threshold 2.0.
 */
export function formatRunRatio({ runUp, runDown }: Pick<Call, 'runUp' | 'runDown'>): string {
  if (runUp === 0 && runDown === 0) return 'No move';
  if (runDown === 0) return 'No run down';
  if (runUp === 0) return 'No run up';
  const ratio = new Big(Math.max(runUp, runDown)).div(Math.min(runUp, runDown));
  return `${ratio.toFixed(ratio.lt(100) ? 1 : 0, Big.roundDown)}×`;
}

/** The screen reader's announcement of a reveal. */
export function describeReveal(call: Call): string {
  const runUp = formatNumber(call.runUp, call.priceDecimals);
  const runDown = formatNumber(call.runDown, call.priceDecimals);
  return `${describeResult(call)}. You called ${GUESS_LABELS[call.guess]}. Run up ${runUp}, run down ${runDown}.`;
}
