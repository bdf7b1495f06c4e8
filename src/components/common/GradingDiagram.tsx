import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { DIRECTIONS, type Direction } from '../../utils/grading';
import { SPACING } from '../../utils/theme';
import { AppText } from './AppText';

const WIDTH = 64;
const HEIGHT = 76;
const OPEN_Y = HEIGHT / 2;
const BODY_WIDTH = 12;

/** Example runs in points. Each keeps its grade at every threshold. */
const EXAMPLES: Record<
  Direction,
  { title: string; caption: string; runUp: number; runDown: number; body: number }
> = {
  bull: { title: 'Bullish', caption: 'Up 3, down 1', runUp: 36, runDown: 12, body: 22 },
  flat: { title: 'Flat', caption: 'Up 2, down 2', runUp: 24, runDown: 24, body: 10 },
  bear: { title: 'Bearish', caption: 'Up 1, down 3', runUp: 12, runDown: 36, body: -22 },
};

/** One example candle for each grade, drawn around its open. */
export function GradingDiagram(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="A candle that runs up 3 and down 1 from its open is bullish. Up 2 and down 2 is flat. Up 1 and down 3 is bearish."
      style={styles.diagram}
    >
      {DIRECTIONS.map((direction) => {
        const { title, caption, runUp, runDown, body } = EXAMPLES[direction];
        return (
          <View key={direction} style={styles.example}>
            <Svg width={WIDTH} height={HEIGHT}>
              <Rect
                x={WIDTH / 2 - 1}
                y={OPEN_Y - runUp}
                width={2}
                height={runUp + runDown}
                fill={colors[direction]}
              />
              <Rect
                x={(WIDTH - BODY_WIDTH) / 2}
                y={OPEN_Y - Math.max(0, body)}
                width={BODY_WIDTH}
                height={Math.abs(body)}
                rx={1.5}
                fill={colors[direction]}
              />
              <Line
                x1={8}
                x2={WIDTH - 8}
                y1={OPEN_Y}
                y2={OPEN_Y}
                stroke={colors.accent}
                strokeWidth={2}
                strokeLinecap="round"
              />
            </Svg>
            <AppText variant="secondaryStrong" color={direction} maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
            <AppText variant="caption" color="textMuted" style={styles.caption}>
              {caption}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { flexDirection: 'row', gap: SPACING.sm },
  example: { flex: 1, alignItems: 'center', gap: 2 },
  caption: { textAlign: 'center' },
});
