import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { DIRECTION_ADJECTIVES } from '../../utils/callText';
import { DIRECTIONS, type Direction } from '../../utils/grading';
import { findMostCommonMiss, listRowCells, type Matrix, type MatrixCell } from '../../utils/matrix';
import { formatCount, formatNumber } from '../../utils/numberFormat';
import { describeMostCommonMiss } from '../../utils/scoreText';
import { applyOpacity, RADII, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { InsightNote } from './InsightNote';

const ROW_LABELS: Record<Direction, string> = { bull: 'Bullish', flat: 'Flat', bear: 'Bearish' };

// The largest scale at which four columns fit the narrowest window.
const MAXIMUM_FONT_SCALE = 1.25;
const TALL_WINDOW_HEIGHT = 800;
const EMPTY_CELL_OPACITY = 0.06;
const OPACITY_RANGE = 0.32;

interface HeatMapCellProps {
  cell: MatrixCell;
  largestCount: number;
  isOutlined: boolean;
  isLoading: boolean;
}

function HeatMapCell({
  cell,
  largestCount,
  isOutlined,
  isLoading,
}: HeatMapCellProps): ReactElement {
  const { colors } = useTheme();
  const { guess, actual, count } = cell;
  const fillColor = guess === actual && count > 0 ? colors.bull : colors.textMuted;
  const opacity = EMPTY_CELL_OPACITY + (OPACITY_RANGE * count) / Math.max(1, largestCount);
  return (
    <View
      accessible
      aria-hidden={isLoading}
      aria-label={`Called ${DIRECTION_ADJECTIVES[guess]}, went ${DIRECTION_ADJECTIVES[actual]}: ${formatCount(count, 'call')}`}
      style={[
        styles.column,
        styles.cell,
        { backgroundColor: applyOpacity(fillColor, opacity) },
        isOutlined && { borderWidth: 1.5, borderColor: colors.accent },
      ]}
    >
      <AppText
        variant="bodyStrong"
        color={count === 0 ? 'textMuted' : 'text'}
        isTabular
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      >
        {!isLoading && formatNumber(count)}
      </AppText>
    </View>
  );
}

/** The guesses against the actual directions as a heat map, with the most common miss outlined. */
export const MatrixCard = memo(function MatrixCard({
  matrix,
  isLoading,
}: {
  matrix: Matrix;
  isLoading: boolean;
}): ReactElement {
  const { kind, height, isNarrow } = useLayout();
  const wordSeparator = isNarrow ? '\n' : ' ';
  const hasTallRows = kind === 'split' && height >= TALL_WINDOW_HEIGHT;
  const miss = findMostCommonMiss(matrix);
  const largestCount = Math.max(...matrix.flat());
  const captionProps = {
    variant: 'caption',
    color: 'textMuted',
    maxFontSizeMultiplier: MAXIMUM_FONT_SCALE,
  } as const;

  return (
    <Card testID="matrix-card">
      <AppText role="heading" variant="label">
        Your call vs. the candle
      </AppText>
      <View style={styles.grid}>
        <View aria-hidden style={styles.row}>
          <AppText {...captionProps} style={styles.column}>
            You{wordSeparator}called
          </AppText>
          {DIRECTIONS.map((actual) => (
            <AppText key={actual} {...captionProps} style={[styles.column, styles.columnLabel]}>
              Went{wordSeparator}
              {DIRECTION_ADJECTIVES[actual]}
            </AppText>
          ))}
        </View>
        {DIRECTIONS.map((guess) => (
          <View key={guess} style={[styles.row, { minHeight: hasTallRows ? 64 : 40 }]}>
            <AppText
              aria-hidden
              variant="secondaryStrong"
              color={guess}
              maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
              style={styles.column}
            >
              {ROW_LABELS[guess]}
            </AppText>
            {listRowCells(matrix, guess).map((cell) => (
              <HeatMapCell
                key={cell.actual}
                cell={cell}
                largestCount={largestCount}
                isOutlined={guess === miss?.guess && cell.actual === miss.actual}
                isLoading={isLoading}
              />
            ))}
          </View>
        ))}
      </View>
      {!isLoading && (
        <InsightNote text={describeMostCommonMiss(matrix)} isHighlighted={miss !== undefined} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  column: { width: '24%' },
  columnLabel: { textAlign: 'center' },
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
  },
});
