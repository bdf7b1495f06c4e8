import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Candle, Timeframe } from '../../utils/candle';
import type { ChartFrame } from '../../utils/chart/chartFrame';
import { computeDateTicks, DATE_LABEL_WIDTH } from '../../utils/chart/dateTicks';
import { SPACING } from '../../utils/theme';
import { ChartLabel } from './ChartLabel';

interface DateAxisProps {
  candles: readonly Candle[];
  frame: ChartFrame;
  timeframe: Timeframe;
  showsYear: boolean;
}

export const DateAxis = memo(function DateAxis({
  candles,
  frame,
  timeframe,
  showsYear,
}: DateAxisProps): ReactElement[] {
  return computeDateTicks(candles, frame, timeframe, showsYear).map(({ x, label }, tickIndex) => (
    <ChartLabel
      key={tickIndex}
      testID="date-label"
      style={[styles.label, { left: x - DATE_LABEL_WIDTH / 2, top: frame.plotHeight + SPACING.xs }]}
    >
      {label}
    </ChartLabel>
  ));
});

const styles = StyleSheet.create({
  label: { width: DATE_LABEL_WIDTH, textAlign: 'center' },
});
