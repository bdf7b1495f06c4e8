import { greatest, group, least } from 'd3-array';
import { getElement } from './arrays';
import { CONTEXT_TAGS, type ContextTag } from './call';
import { TIMEFRAMES, type Timeframe } from './candle';
import type { SignificanceRule } from './chance';
import { getSourceKind } from './sources';
import {
  countCallsByContext,
  summarizeAccuracy,
  type AccuracySummary,
  type CallGroup,
} from './stats';

// Higher than the verdict's critical value, because a context is tested after each call from its 30th.
const SINGLE_CONTEXT_Z_SCORE = 2.9;

/**
 * Has a Bonferroni correction for m contexts. Adding 2 ln(m) to the square of a critical value divides
 * the normal tail probability by at least m.
 */
export const CONTEXT_RULE: SignificanceRule = {
  minimumCallCount: 30,
  criticalZScore: Math.sqrt(SINGLE_CONTEXT_Z_SCORE ** 2 + 2 * Math.log(CONTEXT_TAGS.length)),
};

export const PRICE_ORIGINS = ['real', 'simulated'] as const;
/** Bundled history and imported files are both real. */
export type PriceOrigin = (typeof PRICE_ORIGINS)[number];

export interface BreakdownEntry<Key extends string = string> extends AccuracySummary {
  key: Key;
  label: string;
}

const CONTEXT_LABELS: Record<ContextTag, string> = {
  premium: 'In premium',
  discount: 'In discount',
  afterSweep: 'After a sweep',
  afterDisplacement: 'After displacement',
  insideGap: 'Inside a gap',
  withLastCandle: 'With the last candle',
  againstLastCandle: 'Against the last candle',
};

const TIMEFRAME_NAMES: Record<Timeframe, string> = { W: 'Weekly', D: 'Daily', H4: '4-hour' };

const ORIGIN_LABELS: Record<PriceOrigin, string> = {
  real: 'Real prices',
  simulated: 'Simulated prices',
};

export function filterGroupsByOrigin(
  groups: readonly CallGroup[],
  origin: PriceOrigin,
): CallGroup[] {
  return groups.filter(
    ({ sourceId }) => (getSourceKind(sourceId) === 'simulated') === (origin === 'simulated'),
  );
}

/** Includes an origin without calls. */
export function summarizeByOrigin(groups: readonly CallGroup[]): BreakdownEntry<PriceOrigin>[] {
  return PRICE_ORIGINS.map((origin) => ({
    key: origin,
    label: ORIGIN_LABELS[origin],
    ...summarizeAccuracy(filterGroupsByOrigin(groups, origin)),
  }));
}

/** The source with the most calls is first. */
export function summarizeBySource(groups: readonly CallGroup[]): BreakdownEntry[] {
  return [...group(groups, ({ sourceId }) => sourceId)]
    .map(([sourceId, sourceGroups]) => ({
      key: sourceId,
      label: getElement(sourceGroups, 0).sourceName,
      ...summarizeAccuracy(sourceGroups),
    }))
    .sort((left, right) => right.callCount - left.callCount);
}

export function summarizeByTimeframe(groups: readonly CallGroup[]): BreakdownEntry[] {
  return TIMEFRAMES.map((timeframe) => ({
    key: timeframe,
    label: TIMEFRAME_NAMES[timeframe],
    ...summarizeAccuracy(groups.filter((callGroup) => callGroup.timeframe === timeframe)),
  })).filter(({ callCount }) => callCount > 0);
}

/** Includes a context without calls. */
export function summarizeByContext(groups: readonly CallGroup[]): BreakdownEntry<ContextTag>[] {
  const contextCounts = groups.map(({ calls }) => countCallsByContext(calls));
  return CONTEXT_TAGS.map((tag) => ({
    key: tag,
    label: CONTEXT_LABELS[tag],
    ...summarizeAccuracy(
      contextCounts.map((countsByTag) => countsByTag[tag]),
      CONTEXT_RULE,
    ),
  }));
}

/** Returns the contexts with the most extreme z-scores, each only if it is significant. */
export function findNotableContexts(contexts: readonly BreakdownEntry[]): {
  strength: BreakdownEntry | undefined;
  weakness: BreakdownEntry | undefined;
} {
  const strengths = contexts.filter(({ verdict }) => verdict.significance === 'aboveChance');
  const weaknesses = contexts.filter(({ verdict }) => verdict.significance === 'belowChance');
  return {
    strength: greatest(strengths, ({ verdict }) => verdict.zScore),
    weakness: least(weaknesses, ({ verdict }) => verdict.zScore),
  };
}
