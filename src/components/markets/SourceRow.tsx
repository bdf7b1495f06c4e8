import Check from 'lucide-react-native/icons/check';
import Dices from 'lucide-react-native/icons/dices';
import FileChartLine from 'lucide-react-native/icons/file-chart-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import { openSource } from '../../services/drill';
import { closeSheet } from '../../services/notices';
import type { SourceMenuItem } from '../../utils/marketMenu';
import { RADII, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function SourceRow({
  item: { source, subtitle, isAvailable },
}: {
  item: SourceMenuItem;
}): ReactElement {
  const styles = useStyles();
  const runtime = useRuntime();
  const timeframe = useAppState((state) => state.settings.currentTimeframe);
  const isSelected = useAppState((state) => state.settings.currentSourceId === source.id);
  const textColor = isAvailable ? 'text' : 'textMuted';
  const badgeColor = isSelected ? 'accent' : textColor;

  function handlePress(): void {
    closeSheet(runtime);
    void openSource(runtime, source.id, timeframe);
  }

  return (
    <Touchable
      aria-label={`${source.name}. ${subtitle}`}
      aria-selected={isSelected}
      disabled={!isAvailable}
      onPress={handlePress}
      style={styles.row}
    >
      <View style={[styles.badge, !isAvailable && styles.unavailableBadge]}>
        {source.symbol === null ? (
          <Icon
            glyph={source.kind === 'import' ? FileChartLine : Dices}
            color={badgeColor}
            size={18}
          />
        ) : (
          <AppText variant="captionStrong" color={badgeColor} allowFontScaling={false}>
            {source.symbol}
          </AppText>
        )}
      </View>
      <View style={styles.text}>
        <AppText variant={isAvailable ? 'bodyStrong' : 'body'} color={textColor} numberOfLines={2}>
          {source.name}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      {isSelected && <Icon glyph={Check} color="accent" />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 7,
  },
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    backgroundColor: colors.raised,
  },
  unavailableBadge: { opacity: 0.5 },
  text: { flex: 1 },
}));
