import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import type { Call } from '../../utils/call';
import { formatCount, formatNumber } from '../../utils/numberFormat';
import { describeVerdictDetails, formatPercent } from '../../utils/scoreText';
import { summarizeAccuracy, type Stats } from '../../utils/stats';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { AccuracyTrend } from './AccuracyTrend';
import { VerdictLabel } from './VerdictLabel';

const MAXIMUM_DISPLAY_FONT_SCALE = 1.4;
const MISSING_VALUE = '–';

function CountFigure({ label, count }: { label: string; count: number | null }): ReactElement {
  const styles = useStyles();
  const countText = count === null ? MISSING_VALUE : formatNumber(count);
  return (
    <View accessible aria-label={`${label} ${countText}`} style={styles.figure}>
      <AppText variant="heading" isTabular>
        {countText}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

interface AccuracyCardProps {
  calls: Call[];
  stats: Stats;
  isLoading: boolean;
}

export const AccuracyCard = memo(function AccuracyCard({
  calls,
  stats,
  isLoading,
}: AccuracyCardProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const { callCount, accuracy, chance, verdict } = summarizeAccuracy(stats.groups);
  const accuracyText = callCount === 0 ? MISSING_VALUE : formatPercent(accuracy);
  const repeatCount = callCount - verdict.callCount;

  return (
    <Card style={styles.card}>
      <View style={hasLargeText ? styles.stackedHeadline : styles.headline}>
        <View accessible aria-label={`Accuracy ${accuracyText}`}>
          <AppText variant="secondary" color="textMuted">
            Accuracy
          </AppText>
          <AppText
            variant="display"
            color={callCount === 0 ? 'textMuted' : 'text'}
            maxFontSizeMultiplier={MAXIMUM_DISPLAY_FONT_SCALE}
          >
            {accuracyText}
          </AppText>
        </View>
        {!isLoading && <AccuracyTrend calls={calls} chance={chance} />}
      </View>
      {callCount > 0 && (
        <AppText variant="secondary" color="textMuted">
          <VerdictLabel significance={verdict.significance} />. {describeVerdictDetails(verdict)}
          {repeatCount > 0 &&
            ` The verdict leaves out ${formatCount(repeatCount, 'repeated call')}.`}
        </AppText>
      )}
      <View style={styles.figures}>
        <CountFigure label="Total calls" count={isLoading ? null : callCount} />
        <CountFigure label="Current streak" count={isLoading ? null : stats.streak} />
        <CountFigure label="Best streak" count={isLoading ? null : stats.bestStreak} />
      </View>
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm },
  headline: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xl },
  stackedHeadline: { gap: SPACING.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  figure: { flexGrow: 1 },
}));
