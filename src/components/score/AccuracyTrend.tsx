import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useTheme } from '../../hooks/useTheme';
import { getElement } from '../../utils/arrays';
import type { Call } from '../../utils/call';
import { computeRollingAccuracy, MINIMUM_TREND_CALL_COUNT } from '../../utils/rollingAccuracy';
import { formatPercent } from '../../utils/scoreText';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';

const PLOT_HEIGHT = 52;
const MARKER_RADIUS = 3.5;
// Each side of the range has at least this margin around chance, so that noise is not magnified.
const MINIMUM_MARGIN = 0.1;

interface TrendPlotProps {
  accuracies: readonly number[];
  chance: number;
}

function TrendPlot({ accuracies, chance }: TrendPlotProps): ReactElement {
  const { colors } = useTheme();
  const { size, onLayout } = useMeasuredSize();
  const width = size?.width ?? 0;
  const minimum = Math.min(chance - MINIMUM_MARGIN, ...accuracies);
  const maximum = Math.max(chance + MINIMUM_MARGIN, ...accuracies);
  const convertToY = (accuracy: number): number =>
    MARKER_RADIUS +
    ((maximum - accuracy) / (maximum - minimum)) * (PLOT_HEIGHT - 2 * MARKER_RADIUS);
  const points = accuracies.map((accuracy, index) => ({
    x: MARKER_RADIUS + (index / (accuracies.length - 1)) * (width - 2 * MARKER_RADIUS),
    y: convertToY(accuracy),
  }));
  const lastPoint = points.at(-1);

  return (
    <View onLayout={onLayout} style={styles.plot}>
      {size && (
        <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
          <Line
            x1={0}
            x2={width}
            y1={convertToY(chance)}
            y2={convertToY(chance)}
            stroke={colors.textMuted}
            strokeDasharray="3 4"
          />
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {lastPoint && (
            <Circle cx={lastPoint.x} cy={lastPoint.y} r={MARKER_RADIUS} fill={colors.accent} />
          )}
        </Svg>
      )}
    </View>
  );
}

/** The rolling accuracy of the latest calls, over a dashed line at `chance`. */
export function AccuracyTrend({ calls, chance }: { calls: Call[]; chance: number }): ReactElement {
  const trend = computeRollingAccuracy(calls);
  if (!trend) {
    return (
      <View style={styles.trend}>
        <TrendPlot accuracies={[]} chance={chance} />
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          Trend after {MINIMUM_TREND_CALL_COUNT} calls
        </AppText>
      </View>
    );
  }

  const { accuracies, windowLength } = trend;
  const latestAccuracy = formatPercent(getElement(accuracies, accuracies.length - 1));
  const chanceText = `Chance ${formatPercent(chance)}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Rolling accuracy: ${latestAccuracy} over the last ${windowLength} calls. ${chanceText}`}
      style={styles.trend}
    >
      <TrendPlot accuracies={accuracies} chance={chance} />
      <AppText variant="caption" color="textMuted" style={styles.caption}>
        {chanceText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  trend: { flexGrow: 1, maxWidth: 300, gap: SPACING.xs },
  plot: { height: PLOT_HEIGHT },
  caption: { textAlign: 'right' },
});
