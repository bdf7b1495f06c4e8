import { memo, type ReactElement } from 'react';
import { createStylesHook } from '../../hooks/useTheme';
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
  const styles = useStyles();
  return computeDateTicks(candles, frame, timeframe, showsYear).map(({ x, label }, tickIndex) => (
    <ChartLabel
      key={tickIndex}
      testID="date-label"
      style={[styles.label, { left: x - DATE_LABEL_WIDTH / 2, top: frame.plotHeight + SPACING.xs }]}
      text={label}
    />
  ));
});

const useStyles = createStylesHook((colors) => ({
  label: { width: DATE_LABEL_WIDTH, textAlign: 'center', color: colors.textMuted },
}));
