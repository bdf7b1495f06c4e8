import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { Candle } from '../../utils/candle';
import { formatNumber } from '../../utils/numberFormat';
import type { ColorName } from '../../utils/theme';
import { AppText } from '../common/AppText';

// Longer prices use the caption size, so that four fit across the card.
const MAXIMUM_PRICE_LENGTH = 9;
const NARROW_MAXIMUM_PRICE_LENGTH = 8;

interface PriceFigureProps {
  label: string;
  price: string;
  color?: ColorName;
  isSmall?: boolean;
}

export function PriceFigure({ label, price, color, isSmall }: PriceFigureProps): ReactElement {
  return (
    <View accessible aria-label={`${label} ${price}`}>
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

/** The open, high, low and close. The parent arranges them. */
export function CandleFigures({
  candle,
  priceDecimals,
}: {
  candle: Candle;
  priceDecimals: number;
}): ReactElement[] {
  const figures = Object.entries({
    Open: candle.o,
    High: candle.h,
    Low: candle.l,
    Close: candle.c,
  }).map(([label, price]) => ({
    label,
    price: formatNumber(price, priceDecimals),
  }));
  const maximumLength = useLayout().isNarrow ? NARROW_MAXIMUM_PRICE_LENGTH : MAXIMUM_PRICE_LENGTH;
  const isSmall = figures.some(({ price }) => price.length > maximumLength);
  return figures.map((figure) => <PriceFigure key={figure.label} {...figure} isSmall={isSmall} />);
}
