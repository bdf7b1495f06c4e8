import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import type { Call } from '../../utils/call';
import { describeResult, describeReveal, formatRunRatio, GUESS_LABELS } from '../../utils/callText';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ResultMark } from '../common/ResultMark';

/** States whether `call` was right, above `fact`, and announces both to the screen reader. */
export function RevealHeadline({ call, fact }: { call: Call; fact?: string }): ReactElement {
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useLayout();
  useAnnouncement(fact ? `${describeReveal(call)} ${fact}` : describeReveal(call));
  const ratio = formatRunRatio(call);
  // A ratio in words, such as "No run down", leaves too little width for the result beside it.
  const hasRatioChip = !isNarrow && call.runUp > 0 && call.runDown > 0;
  // The caption size keeps the fact on one line in a narrow pane.
  const factVariant = isNarrow && !hasLargeText ? 'caption' : 'secondary';

  return (
    <View style={styles.lines}>
      <View style={styles.headline}>
        <View style={[styles.badge, { backgroundColor: call.correct ? colors.bull : colors.bear }]}>
          <ResultMark isCorrect={call.correct} color={colors.surface} size={13} />
        </View>
        <View style={styles.text}>
          <AppText role="heading" variant="label">
            {describeResult(call)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            You called {GUESS_LABELS[call.guess]}
            {!hasRatioChip && ' · '}
            {!hasRatioChip && (
              <AppText variant="secondaryStrong" color={call.actual}>
                {ratio}
              </AppText>
            )}
          </AppText>
        </View>
        {hasRatioChip && <Chip label={ratio} color={call.actual} />}
      </View>
      {fact && (
        <AppText variant={factVariant} color="overlay" style={styles.fact}>
          {fact}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  badge: {
    width: 30,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
  fact: { letterSpacing: -0.2 },
});
