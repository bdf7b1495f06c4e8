import { zip } from 'd3-array';
import { getElement } from '../../src/utils/arrays';
import { TIMEFRAME_LABELS } from '../../src/utils/candle';
import { DIRECTIONS, THRESHOLDS } from '../../src/utils/grading';
import type { PairComparison, SeriesSummary } from './comparePair';
import type { PatternName } from './patterns';
import type { Spreads } from './seriesFigures';
import { computeMean } from './statistics';

type Column = [heading: string, formatCell: (comparison: PairComparison) => string];

const TABLE_THRESHOLD_INDEX = THRESHOLDS.indexOf(2);

/** Creates a column of "real / simulated" percentages. */
function createPairedColumn(
  heading: string,
  decimalCount: number,
  getValue: (summary: SeriesSummary) => number,
): Column {
  return [
    heading,
    ({ real, simulated }) =>
      getValue(real) === 0
        ? 'none'
        : [real, simulated]
            .map((summary) => (100 * getValue(summary)).toFixed(decimalCount))
            .join(' / '),
  ];
}

function createSpreadColumn(heading: string, name: keyof Spreads): Column {
  return createPairedColumn(heading, 3, ({ spreads }) => spreads[name]);
}

function createPatternColumn(heading: string, name: PatternName): Column {
  return createPairedColumn(heading, 1, ({ patternShares }) => patternShares[name]);
}

/** Returns simulated minus real, in percentage points, for each value of `listValues`. */
function listDifferences(
  { real, simulated }: PairComparison,
  listValues: (summary: SeriesSummary) => number[],
): number[] {
  return zip(listValues(simulated), listValues(real)).map(
    (values) => 100 * (getElement(values, 0) - getElement(values, 1)),
  );
}

function formatLargestGradeDifference(comparison: PairComparison): string {
  const differences = listDifferences(comparison, ({ gradeFigures }) =>
    gradeFigures.flatMap(({ shares }) => shares),
  );
  return Math.max(...differences.map(Math.abs)).toFixed(1);
}

function formatLargestRuleGain(comparison: PairComparison): string {
  const differences = listDifferences(comparison, ({ gradeFigures }) =>
    gradeFigures.flatMap(({ shares, ruleAccuracies }) => [...shares, ...ruleAccuracies]),
  );
  return Math.max(...differences).toFixed(1);
}

const AUC_COLUMNS: Column[] = [
  ['Real bars', ({ real }) => real.barCount.toLocaleString('en-US')],
  ['AUC, fit features', ({ fitAuc }) => fitAuc.toFixed(2)],
  ['AUC, validation features', ({ validationAuc }) => validationAuc.toFixed(2)],
  createSpreadColumn('Return spread', 'return'),
  createSpreadColumn('Gap spread', 'gap'),
];

const GRADE_COLUMNS: Column[] = [
  ...DIRECTIONS.map((direction, directionIndex) =>
    createPairedColumn(`Grade ${direction} at 2×`, 1, ({ gradeFigures }) =>
      getElement(getElement(gradeFigures, TABLE_THRESHOLD_INDEX).shares, directionIndex),
    ),
  ),
  ['Largest share difference', formatLargestGradeDifference],
  ['Largest rule gain', formatLargestRuleGain],
];

const PATTERN_COLUMNS: Column[] = [
  createPatternColumn('Inside bar', 'inside'),
  createPatternColumn('Outside bar', 'outside'),
  createPatternColumn('High sweep', 'highSweep'),
  createPatternColumn('Low sweep', 'lowSweep'),
  createPatternColumn('Fair value gap', 'fairValueGap'),
];

function formatTable(comparisons: readonly PairComparison[], columns: readonly Column[]): string {
  const headings = ['Pair', ...columns.map(([heading]) => heading)];
  const rows = comparisons.map((comparison) => [
    `${comparison.presetKey.toUpperCase()} ${TIMEFRAME_LABELS[comparison.timeframe]}`,
    ...columns.map(([, formatCell]) => formatCell(comparison)),
  ]);
  return [headings, headings.map(() => '---'), ...rows]
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}

/** Formats the Markdown tables of docs/simulation.md. */
export function formatComparisonTables(comparisons: readonly PairComparison[]): string {
  const meanFitAuc = computeMean(comparisons.map(({ fitAuc }) => fitAuc));
  const meanValidationAuc = computeMean(comparisons.map(({ validationAuc }) => validationAuc));
  return [
    formatTable(comparisons, AUC_COLUMNS),
    `Mean AUC: ${meanFitAuc.toFixed(2)} on the fit features and ${meanValidationAuc.toFixed(2)} on the validation features.`,
    formatTable(comparisons, GRADE_COLUMNS),
    formatTable(comparisons, PATTERN_COLUMNS),
  ].join('\n\n');
}
