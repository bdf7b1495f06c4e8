import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import type { Candle } from '../../utils/candle';
import type { ChartFrame } from '../../utils/chart/chartFrame';
import { layOutLabels } from '../../utils/chart/overlayLabels';
import type { OverlayMark } from '../../utils/chart/overlayMark';
import { buildOverlayPaths, positionMarks } from '../../utils/chart/overlayPaths';
import type { PriceScale } from '../../utils/chart/priceScale';
import { applyOpacity } from '../../utils/theme';
import { ChartLabel } from './ChartLabel';
import { getMarkPathProps, MARK_PAINTS } from './markPaints';

interface OverlayLayerProps {
  marks: readonly OverlayMark[];
  visibleCandles: readonly Candle[];
  /** The index of the first visible candle among the closed candles. */
  firstVisibleIndex: number;
  frame: ChartFrame;
  scale: PriceScale;
}

/** Draws one path for each style of mark, and the labels that fit. */
export const OverlayLayer = memo(function OverlayLayer({
  marks,
  visibleCandles,
  firstVisibleIndex,
  frame,
  scale,
}: OverlayLayerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const positionedMarks = positionMarks(marks, firstVisibleIndex, frame, scale);
  const paths = buildOverlayPaths(positionedMarks, frame.candleSpacing);
  const labels = layOutLabels(positionedMarks, { visibleCandles, frame, scale });
  return (
    <>
      <Svg width={frame.plotWidth} height={frame.plotHeight} style={styles.paths}>
        {Array.from(paths, ([style, path]) => (
          <Path key={style} d={path} {...getMarkPathProps(style, colors)} />
        ))}
      </Svg>
      {labels.map(({ text, style, left, right, top }, labelIndex) => (
        <ChartLabel
          key={labelIndex}
          testID="overlay-label"
          text={text}
          isStrong
          style={[
            styles.label,
            { color: colors[MARK_PAINTS[style].color], left, top, width: right - left },
          ]}
        />
      ))}
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  paths: { position: 'absolute' },
  // The background keeps lines and tints from crossing the text.
  label: {
    // Tabular figures would widen the hyphen beyond LABEL_TEXT_WIDTHS.
    fontVariant: ['proportional-nums'],
    textAlign: 'center',
    borderRadius: 3,
    backgroundColor: applyOpacity(colors.background, 0.9),
  },
}));
