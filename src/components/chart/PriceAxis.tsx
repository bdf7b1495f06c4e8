import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import type { ChartFrame } from '../../utils/chart/chartFrame';
import { convertPriceToY, type PriceScale } from '../../utils/chart/priceScale';
import { computePriceTicks } from '../../utils/chart/priceTicks';
import { formatNumber } from '../../utils/numberFormat';
import { CHART_LABEL_HEIGHT, ChartLabel } from './ChartLabel';

const OPEN_LABEL_HEIGHT = 20;
const OPEN_LABEL_CLEARANCE = (OPEN_LABEL_HEIGHT + CHART_LABEL_HEIGHT) / 2;

interface PriceAxisProps {
  frame: ChartFrame;
  scale: PriceScale;
  open: number;
  priceDecimals: number;
}

/** Draws the price ticks with their grid lines, and the open price with its dashed line. */
export const PriceAxis = memo(function PriceAxis({
  frame,
  scale,
  open,
  priceDecimals,
}: PriceAxisProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { plotWidth, plotHeight, axisWidth } = frame;
  const ticks = computePriceTicks(scale, priceDecimals);
  const openY = convertPriceToY(scale, open);
  // A one-point line centered on a half point covers whole pixels.
  const buildLine = (y: number): string => `M0 ${Math.floor(y) + 0.5}H${plotWidth}`;

  return (
    <>
      <Svg width={plotWidth} height={plotHeight} style={styles.lines}>
        <Path d={ticks.map(({ y }) => buildLine(y)).join('')} stroke={colors.grid} />
        <Path
          d={buildLine(openY)}
          stroke={colors.accent}
          strokeOpacity={0.55}
          strokeDasharray={[3, 4]}
        />
      </Svg>
      {ticks
        .filter(({ y }) => Math.abs(y - openY) >= OPEN_LABEL_CLEARANCE)
        .map(({ y, label }, tickIndex) => (
          <ChartLabel
            key={tickIndex}
            text={label}
            style={{
              color: colors.textMuted,
              left: plotWidth + 7,
              top: y - CHART_LABEL_HEIGHT / 2,
            }}
          />
        ))}
      <View
        style={[
          styles.openLabel,
          { left: plotWidth + 1, width: axisWidth - 5, top: openY - OPEN_LABEL_HEIGHT / 2 },
        ]}
      >
        <ChartLabel text={formatNumber(open, priceDecimals)} isStrong style={styles.openText} />
      </View>
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  lines: { position: 'absolute' },
  openText: { color: colors.onAccent },
  openLabel: {
    position: 'absolute',
    height: OPEN_LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.accentFill,
  },
}));
