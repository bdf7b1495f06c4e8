import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../hooks/useRuntime';
import type { Call } from '../../utils/call';
import { TIMEFRAME_LABELS } from '../../utils/candle';
import { formatCandleDate } from '../../utils/dateFormat';
import { getSourceKind } from '../../utils/sources';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';

// The heading shares the screen with the chart, so its text grows less than body text.
const MAXIMUM_FONT_SCALE = 1.4;

export function CallHeading({ call }: { call: Call }): ReactElement {
  const showsDates = useAppState((state) => state.settings.showDates);
  const isSimulated = getSourceKind(call.sourceId) === 'simulated';
  const details = [
    TIMEFRAME_LABELS[call.timeframe],
    isSimulated && 'Simulated',
    showsDates && formatCandleDate(call.candleTime, call.timeframe, isSimulated),
    `Graded at ${call.threshold}×`,
  ];
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      >
        {call.sourceName}
      </AppText>
      <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
