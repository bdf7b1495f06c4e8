import { CONTEXT_TAGS, type Call, type ContextTag } from './call';
import { compareAccuracyWithChance, type ChanceComparison, type SignificanceRule } from './chance';
import { addMatrices, createMatrix, DIRECTION_INDEXES, type Matrix } from './matrix';

export interface CallCounts {
  firstCallMatrix: Matrix;
  repeatedCallMatrix: Matrix;
}

/** The calls that share a source, a timeframe and a threshold, and therefore a chance rate. */
export interface CallGroup
  extends CallCounts, Pick<Call, 'sourceId' | 'sourceName' | 'timeframe' | 'threshold'> {
  calls: Call[];
}

export interface Stats {
  streak: number;
  bestStreak: number;
  matrix: Matrix;
  groups: CallGroup[];
}

export interface AccuracySummary extends Pick<
  ChanceComparison,
  'callCount' | 'accuracy' | 'chance'
> {
  /** Excludes repeated calls, because the user had already seen those candles. */
  verdict: ChanceComparison;
}

function createCallCounts(): CallCounts {
  return { firstCallMatrix: createMatrix(), repeatedCallMatrix: createMatrix() };
}

function addCall(counts: CallCounts, call: Call): void {
  const matrix = call.isRepeat ? counts.repeatedCallMatrix : counts.firstCallMatrix;
  matrix[DIRECTION_INDEXES[call.guess]][DIRECTION_INDEXES[call.actual]] += 1;
}

function mergeRepeatedCalls({ firstCallMatrix, repeatedCallMatrix }: CallCounts): Matrix {
  return addMatrices(firstCallMatrix, repeatedCallMatrix);
}

function findOrAddGroup(groupsBySourceId: Map<string, CallGroup[]>, call: Call): CallGroup {
  const { sourceId, sourceName, timeframe, threshold } = call;
  const groups = groupsBySourceId.get(sourceId) ?? [];
  for (const group of groups) {
    if (group.timeframe === timeframe && group.threshold === threshold) return group;
  }
  const newGroup = { sourceId, sourceName, timeframe, threshold, calls: [], ...createCallCounts() };
  groupsBySourceId.set(sourceId, [...groups, newGroup]);
  return newGroup;
}

/** Counts `calls`, which are ordered oldest first, in one pass. */
export function computeStats(calls: readonly Call[]): Stats {
  const groupsBySourceId = new Map<string, CallGroup[]>();
  let group: CallGroup | undefined;
  let streak = 0;
  let bestStreak = 0;

  for (const call of calls) {
    // Consecutive calls nearly always share a group, which saves the lookup.
    if (
      group?.sourceId !== call.sourceId ||
      group.timeframe !== call.timeframe ||
      group.threshold !== call.threshold
    ) {
      group = findOrAddGroup(groupsBySourceId, call);
    }
    group.calls.push(call);
    addCall(group, call);
    streak = call.correct ? streak + 1 : 0;
    if (streak > bestStreak) bestStreak = streak;
  }

  const groups = [...groupsBySourceId.values()].flat();
  const matrix = groups.map(mergeRepeatedCalls).reduce(addMatrices, createMatrix());
  return { streak, bestStreak, matrix, groups };
}

/** This costs more than computeStats, so it is a separate pass that only the breakdown runs. */
export function countCallsByContext(calls: readonly Call[]): Record<ContextTag, CallCounts> {
  const entries = CONTEXT_TAGS.map((tag) => [tag, createCallCounts()]);
  const countsByTag = Object.fromEntries(entries) as Record<ContextTag, CallCounts>;
  for (const call of calls) {
    for (const tag of call.contextTags) addCall(countsByTag[tag], call);
  }
  return countsByTag;
}

/** `groupCounts` has one element for each group. */
export function summarizeAccuracy(
  groupCounts: readonly CallCounts[],
  rule?: SignificanceRule,
): AccuracySummary {
  const { callCount, accuracy, chance } = compareAccuracyWithChance(
    groupCounts.map(mergeRepeatedCalls),
  );
  const firstCallMatrices = groupCounts.map((counts) => counts.firstCallMatrix);
  return {
    callCount,
    accuracy,
    chance,
    verdict: compareAccuracyWithChance(firstCallMatrices, rule),
  };
}
