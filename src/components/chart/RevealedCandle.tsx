import type { ReactElement } from 'react';
import { PixelRatio, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useGrowAnimation } from '../../hooks/useGrowAnimation';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import type { Candle } from '../../utils/candle';
import { computeCandleWidths } from '../../utils/chart/candlePaths';
import type { ChartFrame } from '../../utils/chart/chartFrame';
import { convertPriceToY, type PriceScale } from '../../utils/chart/priceScale';
import { applyOpacity } from '../../utils/theme';

/** The revealed candle is wider than the others in a dense chart, so that it stays legible. */
const MINIMUM_SPACING = 11;
const RUN_OPACITY = 0.2;

interface RevealedCandleProps {
  candle: Candle;
  frame: ChartFrame;
  scale: PriceScale;
}

/** Grows the candle out of its open, over a tinted band for each run. */
export function RevealedCandle({ candle, frame, scale }: RevealedCandleProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const growStyle = useGrowAnimation();
  const pixelRatio = PixelRatio.get();
  const { wickWidth, bodyWidth } = computeCandleWidths(
    Math.max(frame.candleSpacing, MINIMUM_SPACING),
    pixelRatio,
  );
  const candleColor = candle.c >= candle.o ? colors.bull : colors.bear;

  function getBarStyle(
    firstPrice: number,
    secondPrice: number,
    width: number,
    backgroundColor: string,
  ): ViewStyle {
    const top = convertPriceToY(scale, Math.max(firstPrice, secondPrice));
    const height = Math.max(
      1 / pixelRatio,
      convertPriceToY(scale, Math.min(firstPrice, secondPrice)) - top,
    );
    return {
      position: 'absolute',
      left: (frame.slotWidth - width) / 2,
      top,
      width,
      height,
      backgroundColor,
    };
  }

  return (
    <View
      testID="revealed-candle"
      style={[
        styles.column,
        { left: frame.slotLeft, width: frame.slotWidth, height: frame.plotHeight },
      ]}
    >
      <Animated.View
        style={[
          styles.bars,
          { transformOrigin: [0, convertPriceToY(scale, candle.o), 0] },
          growStyle,
        ]}
      >
        <View
          style={getBarStyle(
            candle.o,
            candle.h,
            frame.slotWidth,
            applyOpacity(colors.bull, RUN_OPACITY),
          )}
        />
        <View
          style={getBarStyle(
            candle.o,
            candle.l,
            frame.slotWidth,
            applyOpacity(colors.bear, RUN_OPACITY),
          )}
        />
        <View style={getBarStyle(candle.h, candle.l, wickWidth / pixelRatio, candleColor)} />
        <View style={getBarStyle(candle.o, candle.c, bodyWidth / pixelRatio, candleColor)} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: {
    position: 'absolute',
    borderRadius: 8,
    backgroundColor: applyOpacity(colors.accentFill, 0.1),
  },
  bars: { flex: 1 },
}));
