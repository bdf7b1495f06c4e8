import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import type { MarkStyle } from '../../utils/chart/overlayMark';
import type { OverlayKind } from '../../utils/settings';
import { RADII } from '../../utils/theme';
import { getMarkPathProps } from '../chart/markPaints';

const SAMPLE_SIZE = 44;

/** The x coordinate of a candle's wick, then the y coordinates of its open, high, low and close. */
type SampleCandle = [x: number, open: number, high: number, low: number, close: number];

const SAMPLES: Record<OverlayKind, { marks: [MarkStyle, string][]; candles: SampleCandle[] }> = {
  fairValueGaps: {
    marks: [['bullishGap', 'M17 18H40V27H17z']],
    candles: [
      [9, 35, 27, 38, 30],
      [16, 30, 12, 32, 14],
      [23, 14, 6, 18, 9],
    ],
  },
  liquidity: {
    marks: [['liquidity', 'M17 10.5H40']],
    candles: [
      [9, 31, 20, 35, 23],
      [16, 23, 10, 26, 16],
      [23, 18, 16, 30, 27],
      [30, 27, 23, 37, 33],
    ],
  },
  displacement: {
    marks: [['displacement', 'M17 9h9V34h-9z']],
    candles: [
      [11, 28, 25, 36, 32],
      [21, 32, 8, 35, 11],
      [31, 11, 7, 18, 15],
    ],
  },
  orderBlocks: {
    marks: [['bullishBlock', 'M6.5 25.5H39.5V37.5H6.5z']],
    candles: [
      [11, 28, 25, 38, 34],
      [18, 34, 13, 35, 15],
      [25, 15, 6, 18, 9],
    ],
  },
  premiumDiscount: {
    marks: [['dealingRange', 'M5 7H39V20H5zM5 24H39V37H5z']],
    candles: [
      [13, 33, 21, 37, 24],
      [21, 24, 7, 26, 12],
      [29, 12, 10, 22, 18],
    ],
  },
  periodLevels: {
    marks: [
      ['periodLevel', 'M4 10.5H40M4 34.5H40'],
      ['weekSeparator', 'M24.5 4V40'],
    ],
    candles: [
      [10, 30, 18, 35, 21],
      [17, 21, 10, 24, 15],
      [31, 16, 14, 28, 24],
    ],
  },
};

function buildCandlePath([x, open, high, low, close]: SampleCandle): string {
  return `M${x} ${high}h1V${low}h-1zM${x - 2} ${Math.min(open, close)}h5v${Math.abs(close - open)}h-5z`;
}

/** A miniature chart that shows how an overlay is drawn. */
export const OverlaySample = memo(function OverlaySample({
  kind,
}: {
  kind: OverlayKind;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { marks, candles } = SAMPLES[kind];
  const joinCandles = (isBullish: boolean): string =>
    candles
      .filter(([, open, , , close]) => close < open === isBullish)
      .map(buildCandlePath)
      .join('');
  return (
    <View style={styles.sample}>
      <Svg width={SAMPLE_SIZE} height={SAMPLE_SIZE}>
        {marks.map(([style, path]) => (
          <Path key={style} d={path} {...getMarkPathProps(style, colors)} />
        ))}
        <Path d={joinCandles(true)} fill={colors.bull} />
        <Path d={joinCandles(false)} fill={colors.bear} />
      </Svg>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  sample: { borderRadius: RADII.chip, backgroundColor: colors.background },
}));
