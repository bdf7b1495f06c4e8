import { extent } from 'd3-array';
import type { ReactElement } from 'react';
import Svg, { Polyline } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const HEIGHT = 36;
const STROKE_WIDTH = 1.5;

export function Sparkline({
  values,
  width,
}: {
  values: readonly number[];
  width: number;
}): ReactElement {
  const { colors } = useTheme();
  const [minimum = 0, maximum = 0] = extent(values);
  const scaleFraction = (fraction: number, length: number): string =>
    (STROKE_WIDTH + fraction * (length - 2 * STROKE_WIDTH)).toFixed(1);
  const points = values.map((value, index) => {
    const depth = maximum === minimum ? 0.5 : (maximum - value) / (maximum - minimum);
    return `${scaleFraction(index / (values.length - 1), width)},${scaleFraction(depth, HEIGHT)}`;
  });
  return (
    <Svg width={width} height={HEIGHT}>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}
