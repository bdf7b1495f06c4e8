import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { FONT_FAMILIES } from '../../utils/theme';

export const CHART_LABEL_HEIGHT = 14;

interface ChartLabelProps {
  text: string;
  /** Gives the color and position. */
  style: StyleProp<TextStyle>;
  isStrong?: boolean;
  testID?: string;
}

/**
 * An absolutely positioned label at the caption size. It ignores the system text size, as the chart
 * geometry does. A tap can render twenty of them, so it omits the options of AppText.
 */
export function ChartLabel({ text, style, isStrong, testID }: ChartLabelProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      testID={testID}
      style={[styles.label, isStrong && styles.strong, style]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    fontSize: 11,
    lineHeight: CHART_LABEL_HEIGHT,
    fontFamily: FONT_FAMILIES.regular,
    fontVariant: ['tabular-nums'],
  },
  strong: { fontFamily: FONT_FAMILIES.semibold },
});
