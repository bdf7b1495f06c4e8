import Eye from 'lucide-react-native/icons/eye';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { Call } from '../../utils/call';
import { DIRECTION_ADJECTIVES, formatRunRatio } from '../../utils/callText';
import { TIMEFRAME_LABELS } from '../../utils/candle';
import { formatElapsedTime } from '../../utils/dateFormat';
import { SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { ChevronIcon, ResultIcon } from './CallRowIcons';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const CALL_ROW_HEIGHT = 56;

interface CallRowProps {
  call: Call;
  nowMs: number;
  /** Marks the call whose chart is on screen. */
  isSelected?: boolean;
  onPress: (call: Call) => void;
}

export const CallRow = memo(function CallRow({
  call,
  nowMs,
  isSelected,
  onPress,
}: CallRowProps): ReactElement {
  const { hasLargeText } = useLayout();
  const guessText = `Called ${DIRECTION_ADJECTIVES[call.guess]}`;
  const actualText = `Went ${DIRECTION_ADJECTIVES[call.actual]}`;
  const details = `${TIMEFRAME_LABELS[call.timeframe]} · ${formatElapsedTime(call.at, nowMs)}`;
  const ratio = formatRunRatio(call);
  return (
    <Touchable
      aria-label={[
        call.correct ? 'Right' : 'Wrong',
        guessText,
        actualText,
        ratio,
        call.sourceName,
        details,
      ].join('. ')}
      aria-selected={isSelected}
      accessibilityHint="Opens the chart of this call"
      onPress={() => onPress(call)}
      style={styles.row}
    >
      <ResultIcon isCorrect={call.correct} />
      <View style={styles.text}>
        <AppText color="textMuted">
          <AppText variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
            {guessText}
          </AppText>{' '}
          · {actualText}
        </AppText>
        <View style={[styles.details, hasLargeText && styles.wrappedDetails]}>
          <AppText
            variant="secondary"
            color="textMuted"
            numberOfLines={1}
            style={styles.sourceName}
          >
            {call.sourceName}
          </AppText>
          <AppText variant="secondary" color="textMuted" style={styles.time}>
            · {details}
          </AppText>
          <AppText variant="secondary" color="textMuted" style={styles.ratio}>
            {ratio}
          </AppText>
        </View>
      </View>
      {isSelected ? <Icon glyph={Eye} color="accent" size={16} /> : <ChevronIcon />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: CALL_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, paddingLeft: SPACING.xs },
  details: { flexDirection: 'row', columnGap: SPACING.xs },
  wrappedDetails: { flexWrap: 'wrap' },
  sourceName: { flexShrink: 1 },
  time: { maxWidth: '100%', flexShrink: 0 },
  ratio: { marginLeft: 'auto', paddingLeft: SPACING.sm },
});
