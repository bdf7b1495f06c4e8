import Flame from 'lucide-react-native/icons/flame';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLatestCalls } from '../../hooks/useLatestCalls';
import { useLayout } from '../../hooks/useLayout';
import { useAppState } from '../../hooks/useRuntime';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { countCurrentStreak } from '../../utils/callChunks';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ResultMark } from '../common/ResultMark';

const RESULT_COUNT = 10;
const NARROW_RESULT_COUNT = 8;

const ResultSlot = memo(function ResultSlot({ isCorrect }: { isCorrect: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.slot, styles.filledSlot]}>
      <ResultMark
        isCorrect={isCorrect}
        color={isCorrect ? colors.bull : colors.textMuted}
        size={9}
      />
    </View>
  );
});

/** The latest results, oldest first, and the current streak. */
export const ResultsStrip = memo(function ResultsStrip(): ReactElement {
  const styles = useStyles();
  const resultCount = useLayout().isNarrow ? NARROW_RESULT_COUNT : RESULT_COUNT;
  const calls = [...useLatestCalls(resultCount)].reverse();
  const streak = useAppState((state) => countCurrentStreak(state.callChunks));
  const correctCount = calls.filter((call) => call.correct).length;
  const summary =
    calls.length === 0
      ? 'No calls yet'
      : `${correctCount} of the last ${calls.length} calls right. Streak ${streak}`;

  return (
    <View accessible aria-label={summary} style={styles.strip}>
      {calls.map(({ id, correct }) => (
        <ResultSlot key={id} isCorrect={correct} />
      ))}
      {Array.from({ length: resultCount - calls.length }, (_, slotIndex) => (
        <View key={slotIndex} style={[styles.slot, styles.emptySlot]} />
      ))}
      <View style={styles.streak}>
        <Icon glyph={Flame} color={streak > 0 ? 'accent' : 'textMuted'} size={16} />
        <AppText
          variant="secondaryStrong"
          color={streak > 0 ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={1.2}
        >
          {streak > 0 ? `${streak} in a row` : 'No streak'}
        </AppText>
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  strip: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  slot: { width: 18, height: 18, alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
  filledSlot: { backgroundColor: colors.raised },
  emptySlot: { borderWidth: 1, borderColor: colors.border },
  streak: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
