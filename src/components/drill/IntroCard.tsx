import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Drill } from '../../hooks/useDrill';
import { useLayout } from '../../hooks/useLayout';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import { updateSettings } from '../../services/settings';
import { computePriceRange } from '../../utils/chart/priceScale';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GradingDiagram } from '../common/GradingDiagram';
import { IconButton } from '../common/IconButton';

function isOpenInUpperHalf({ series, candle }: Drill, contextLength: number): boolean {
  const { minimum, maximum } = computePriceRange(
    series.closedCandles.slice(-contextLength),
    candle.o,
    series.priceDecimals,
  );
  return candle.o > (minimum + maximum) / 2;
}

/** Explains the grading rule over the chart, until it is dismissed or the first call is made. */
export function IntroCard({ drill }: { drill: Drill }): ReactElement | null {
  const styles = useStyles();
  const runtime = useRuntime();
  const { kind, isShort } = useLayout();
  const threshold = useAppState((state) => state.settings.threshold);
  const contextLength = useAppState((state) => state.settings.contextLen);
  const isVisible = useAppState(
    (state) => !state.settings.isIntroDismissed && state.callChunks.length === 0,
  );
  if (!isVisible) return null;

  // The card avoids the open line that it describes, but never covers the folded layout's buttons.
  const isAtBottom = kind !== 'folded' && isOpenInUpperHalf(drill, contextLength);
  return (
    <View style={[styles.overlay, isAtBottom && styles.bottomOverlay]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <View style={styles.header}>
            <AppText role="heading" variant="label" style={styles.title}>
              Call the run, not the close
            </AppText>
            <IconButton
              icon={X}
              label="Dismiss introduction"
              onPress={() => updateSettings(runtime, { isIntroDismissed: true })}
            />
          </View>
          <AppText variant="secondary" color="textMuted">
            The next candle opens at the amber line. If it runs at least {threshold}× as far above
            the open as below it, it’s bullish. The reverse is bearish. Anything else is flat.
          </AppText>
          {!isShort && <GradingDiagram />}
        </Card>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { position: 'absolute', left: 0, right: 0, maxHeight: '100%' },
  bottomOverlay: { bottom: 0 },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  card: {
    gap: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.sm,
    marginRight: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1 },
}));
