import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Layers from 'lucide-react-native/icons/layers';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentSource } from '../../hooks/useCurrentSource';
import { useLayout } from '../../hooks/useLayout';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { shuffleSet } from '../../services/drill';
import { showSheet } from '../../services/notices';
import { TIMEFRAME_LABELS } from '../../utils/candle';
import { countRemainingFreeCalls } from '../../utils/entitlement';
import { formatCount } from '../../utils/numberFormat';
import type { SourceKind } from '../../utils/sources';
import { MINIMUM_TOUCH_SIZE, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

const SOURCE_KIND_LABELS: Record<SourceKind, string> = {
  simulated: 'Simulated',
  real: 'History',
  import: 'Imported',
};

// The header shares the screen with the chart, so its text grows less than body text.
const MAXIMUM_FONT_SCALE = 1.4;

function MarketButton(): ReactElement {
  const runtime = useRuntime();
  const source = useCurrentSource();
  const timeframe = useAppState((state) => state.settings.currentTimeframe);
  const freeCallCount = useAppState(({ entitlement }) =>
    entitlement.unlocked ? null : countRemainingFreeCalls(entitlement),
  );
  const { isNarrow } = useLayout();
  const details = `${TIMEFRAME_LABELS[timeframe]} · ${SOURCE_KIND_LABELS[source.kind]}`;
  const freeCallsText =
    freeCallCount === null ? '' : `${formatCount(freeCallCount, 'free call')} left`;

  return (
    <Touchable
      aria-label={`Market menu. ${source.shortName}. ${details}. ${freeCallsText}`.trim()}
      onPress={() => showSheet(runtime, 'markets')}
      style={styles.marketButton}
    >
      <View style={styles.titleRow}>
        <AppText
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          style={styles.title}
        >
          {source.shortName}
        </AppText>
        <Icon glyph={ChevronDown} color="textMuted" size={18} />
      </View>
      <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
        {details}
        {freeCallCount !== null && (
          <>
            {' · '}
            <AppText variant="secondary" color="accent" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
              {isNarrow ? `${freeCallCount} free left` : freeCallsText}
            </AppText>
          </>
        )}
      </AppText>
    </Touchable>
  );
}

export const DrillHeader = memo(function DrillHeader(): ReactElement {
  const runtime = useRuntime();
  const isSimulated = useCurrentSource().kind === 'simulated';
  return (
    <View style={styles.header}>
      <MarketButton />
      <IconButton
        icon={Layers}
        label="Overlays"
        isFilled
        onPress={() => showSheet(runtime, 'overlays')}
      />
      <IconButton
        icon={Shuffle}
        label={isSimulated ? 'Shuffle: deal a new set' : 'Shuffle: jump to a random candle'}
        isFilled
        onPress={() => void shuffleSet(runtime)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  marketButton: { flex: 1, minHeight: MINIMUM_TOUCH_SIZE },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
