import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import type { Candle, CandleOpen } from '../../utils/candle';
import { formatNumber } from '../../utils/numberFormat';
import { RADII, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';

/** Half the chart's width, less this distance, keeps the readout out of the finger's half. */
const CENTER_CLEARANCE = 12;
const MINIMUM_WIDTH_FOR_LARGE_PRICES = 300;

interface CrosshairReadoutProps {
  candle: CandleOpen | Candle;
  /** Undefined if dates are hidden. */
  dateText: string | undefined;
  priceDecimals: number;
  crosshairX: number;
  chartWidth: number;
}

/** The prices of one candle, in the top corner opposite the finger. */
export function CrosshairReadout({
  candle,
  dateText,
  priceDecimals,
  crosshairX,
  chartWidth,
}: CrosshairReadoutProps): ReactElement {
  const styles = useStyles();
  const prices =
    'c' in candle ? { O: candle.o, H: candle.h, L: candle.l, C: candle.c } : { O: candle.o };
  const isSmall = chartWidth < MINIMUM_WIDTH_FOR_LARGE_PRICES;
  return (
    <View
      testID="crosshair-readout"
      style={[
        styles.readout,
        crosshairX > chartWidth / 2 ? styles.left : styles.right,
        { maxWidth: chartWidth / 2 - CENTER_CLEARANCE },
      ]}
    >
      {dateText !== undefined && (
        <AppText variant="caption" color="textMuted" allowFontScaling={false} style={styles.date}>
          {dateText}
        </AppText>
      )}
      {Object.entries(prices).map(([letter, price]) => (
        <View key={letter} style={styles.row}>
          <AppText variant="caption" color="textMuted" allowFontScaling={false}>
            {letter}
          </AppText>
          <AppText
            variant={isSmall ? 'captionStrong' : 'secondaryStrong'}
            isTabular
            allowFontScaling={false}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.price}
          >
            {formatNumber(price, priceDecimals)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  readout: {
    position: 'absolute',
    top: 0,
    padding: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  left: { left: SPACING.xs },
  right: { right: SPACING.xs },
  date: { paddingBottom: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  price: { flexShrink: 1 },
}));
