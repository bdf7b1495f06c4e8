import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppState } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import { countRemainingFreeCalls, FREE_CALL_LIMIT } from '../../utils/entitlement';
import { formatCount } from '../../utils/numberFormat';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';

/** The only part of the Settings tab that a call re-renders. */
export function FreeCallMeter(): ReactElement {
  const styles = useStyles();
  const remainingCount = useAppState((state) => countRemainingFreeCalls(state.entitlement));
  return (
    <View style={styles.meter}>
      <AppText variant="bodyStrong">
        {remainingCount === 0
          ? 'No free calls left'
          : `${formatCount(remainingCount, 'free call')} left`}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * remainingCount) / FREE_CALL_LIMIT}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  meter: { flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.raised },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.accentFill },
}));
