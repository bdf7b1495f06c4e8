import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import type { Call } from '../../utils/call';
import { formatNumber } from '../../utils/numberFormat';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { isLongPrice } from './PriceFigures';

/** Both runs to scale, on either side of a mark for the open. */
export function RunBar({ call }: { call: Call }): ReactElement {
  const styles = useStyles();
  const { runUp, runDown, priceDecimals } = call;
  const range = runUp + runDown;
  const downFraction = range === 0 ? 0.5 : runDown / range;
  const runDownText = formatNumber(runDown, priceDecimals);
  const runUpText = formatNumber(runUp, priceDecimals);
  const priceVariant =
    isLongPrice(runDownText) || isLongPrice(runUpText) ? 'captionStrong' : 'secondaryStrong';
  return (
    <View style={styles.runs}>
      <View style={styles.labels}>
        <AppText variant="secondary" color="textMuted">
          Run down{' '}
          <AppText variant={priceVariant} color="bear" isTabular>
            {runDownText}
          </AppText>
        </AppText>
        <AppText variant="secondary" color="textMuted">
          Run up{' '}
          <AppText variant={priceVariant} color="bull" isTabular>
            {runUpText}
          </AppText>
        </AppText>
      </View>
      <View style={styles.bar}>
        <View
          style={[styles.segment, runDown > 0 && styles.downSegment, { flexGrow: downFraction }]}
        />
        <View style={styles.openMark} />
        <View
          style={[styles.segment, runUp > 0 && styles.upSegment, { flexGrow: 1 - downFraction }]}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  runs: { gap: 2 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  segment: { height: 6, borderRadius: 3, backgroundColor: colors.raised },
  downSegment: { backgroundColor: colors.bear },
  upSegment: { backgroundColor: colors.bull },
  openMark: { width: 2, height: 14, borderRadius: 1, backgroundColor: colors.accent },
}));
