import { memo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { Candle } from '../../utils/candle';
import { buildCandlePaths } from '../../utils/chart/candlePaths';
import type { ChartFrame } from '../../utils/chart/chartFrame';
import type { PriceScale } from '../../utils/chart/priceScale';

interface CandleLayerProps {
  candles: readonly Candle[];
  frame: ChartFrame;
  scale: PriceScale;
}

/** Draws all closed candles as two paths. The view box is in device pixels. */
export const CandleLayer = memo(function CandleLayer({
  candles,
  frame,
  scale,
}: CandleLayerProps): ReactElement {
  const { colors } = useTheme();
  const pixelRatio = PixelRatio.get();
  const { bullPath, bearPath } = buildCandlePaths(candles, frame, scale, pixelRatio);
  return (
    <Svg
      width={frame.plotWidth}
      height={frame.plotHeight}
      viewBox={`0 0 ${frame.plotWidth * pixelRatio} ${frame.plotHeight * pixelRatio}`}
      style={styles.layer}
    >
      <Path d={bullPath} fill={colors.bull} />
      <Path d={bearPath} fill={colors.bear} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
