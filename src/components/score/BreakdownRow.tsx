import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { CONTEXT_RULE, type BreakdownEntry } from '../../utils/breakdown';
import { formatCount } from '../../utils/numberFormat';
import { formatPercent, VERDICT_LABELS } from '../../utils/scoreText';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { VerdictLabel } from './VerdictLabel';

interface BreakdownRowProps {
  entry: BreakdownEntry;
  /** Labels an accuracy that differs significantly from chance. */
  showsVerdict?: boolean;
}

/** A bar of the accuracy, with a mark at the chance rate. A small sample is drawn in gray. */
export function BreakdownRow({ entry, showsVerdict }: BreakdownRowProps): ReactElement {
  const styles = useStyles();
  const { label, callCount, accuracy, chance } = entry;
  if (callCount === 0) {
    return (
      <View accessible aria-label={`${label}. No calls yet`} style={styles.line}>
        <AppText color="textMuted">{label}</AppText>
        <AppText variant="secondary" color="textMuted">
          No calls yet
        </AppText>
      </View>
    );
  }

  const { significance } = entry.verdict;
  const hasVerdict =
    showsVerdict && (significance === 'aboveChance' || significance === 'belowChance');
  const isSmallSample = callCount < CONTEXT_RULE.minimumCallCount;
  const countText = formatCount(callCount, 'call');
  const chanceText = `Chance ${formatPercent(chance)}`;
  const summary = `${label}. ${formatPercent(accuracy)} of ${countText}. ${chanceText}`;

  return (
    <View
      accessible
      aria-label={hasVerdict ? `${summary}. ${VERDICT_LABELS[significance]}` : summary}
      style={styles.row}
    >
      <View style={styles.headline}>
        <AppText numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="bodyStrong" color={isSmallSample ? 'textMuted' : 'text'} isTabular>
          {formatPercent(accuracy)}
        </AppText>
      </View>
      <View style={styles.track}>
        <View
          style={[styles.bar, isSmallSample && styles.mutedBar, { width: `${accuracy * 100}%` }]}
        />
        <View style={[styles.chanceMark, { left: `${chance * 100}%` }]} />
      </View>
      <View style={styles.line}>
        <AppText variant="secondary" color="textMuted">
          {countText} · {chanceText}
        </AppText>
        {hasVerdict && <VerdictLabel significance={significance} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: 6 },
  headline: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.raised },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.accentFill },
  mutedBar: { backgroundColor: colors.textMuted, opacity: 0.5 },
  chanceMark: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
