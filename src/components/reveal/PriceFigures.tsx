import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { Candle } from '../../utils/candle';
import { formatNumber } from '../../utils/numberFormat';
import { SPACING, type ColorName } from '../../utils/theme';
import { AppText } from '../common/AppText';

// Longer prices use the caption size, so that four fit across the card.
const MAXIMUM_PRICE_LENGTH = 9;
const NARROW_MAXIMUM_PRICE_LENGTH = 8;

/** Returns true if `price` is too long for the regular size in any layout. */
export function isLongPrice(price: string): boolean {
  return price.length > MAXIMUM_PRICE_LENGTH;
}

interface PriceFigureProps {
  label: string;
  price: string;
  color?: ColorName;
  isSmall?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PriceFigure({
  label,
  price,
  color,
  isSmall = isLongPrice(price),
  style,
}: PriceFigureProps): ReactElement {
  return (
    <View accessible aria-label={`${label} ${price}`} style={style}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText
        variant={isSmall ? 'captionStrong' : 'secondaryStrong'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {price}
      </AppText>
    </View>
  );
}

interface CandleFiguresProps {
  candle: Candle;
  priceDecimals: number;
  /** Set if the parent is a wrapping row. Long prices or large text then form two rows of two. */
  isInRow?: boolean;
}

/** The open, high, low and close. The parent arranges them. */
export function CandleFigures({
  candle,
  priceDecimals,
  isInRow,
}: CandleFiguresProps): ReactElement[] {
  const { isNarrow, hasLargeText } = useLayout();
  const figures = Object.entries({
    Open: candle.o,
    High: candle.h,
    Low: candle.l,
    Close: candle.c,
  }).map(([label, price]) => ({
    label,
    price: formatNumber(price, priceDecimals),
  }));
  const maximumLength = isNarrow ? NARROW_MAXIMUM_PRICE_LENGTH : MAXIMUM_PRICE_LENGTH;
  const isSmall = figures.some(({ price }) => price.length > maximumLength);
  const isInline = isNarrow && !hasLargeText && figures.some(({ price }) => isLongPrice(price));
  const style = isInRow && [
    (isInline || hasLargeText) && styles.halfWidth,
    isInline && styles.inline,
  ];
  return figures.map((figure) => (
    <PriceFigure key={figure.label} {...figure} isSmall={isSmall} style={style} />
  ));
}

const styles = StyleSheet.create({
  halfWidth: { minWidth: '45%' },
  inline: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
});
