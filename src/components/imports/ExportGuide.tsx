import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { GroupedRow } from '../common/GroupedRow';
import { SectionHeading } from '../common/SectionHeading';

const PLATFORMS = [
  {
    badge: 'TV',
    name: 'TradingView',
    steps: 'On a 1W, 1D or 4h chart, open the layout menu and download the chart data.',
  },
  {
    badge: 'MT',
    name: 'MetaTrader 4 and 5',
    steps: 'On a computer, open a W1, D1 or H4 chart and choose File, then Save.',
  },
  {
    badge: 'CSV',
    name: 'Anywhere else',
    steps: 'NinjaTrader, Yahoo, Investing.com, Binance, or a sheet of dates and OHLC prices.',
  },
];

export function ExportGuide(): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <SectionHeading title="How to export" />
      {PLATFORMS.map(({ badge, name, steps }, index) => (
        <GroupedRow key={name} isFirst={index === 0} isLast={index === PLATFORMS.length - 1}>
          <View style={styles.row}>
            <View aria-hidden style={styles.badge}>
              <AppText variant="captionStrong" allowFontScaling={false}>
                {badge}
              </AppText>
            </View>
            <View style={styles.text}>
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText variant="secondary" color="textMuted">
                {steps}
              </AppText>
            </View>
          </View>
        </GroupedRow>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  badge: {
    width: 36,
    height: 36,
    marginTop: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    backgroundColor: colors.raised,
  },
  text: { flex: 1 },
}));
