import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';

export const CHART_LABEL_HEIGHT = 14;

/** An absolutely positioned label. It ignores the system text size, as the chart geometry does. */
export function ChartLabel({ style, ...textProps }: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textMuted"
      isTabular
      allowFontScaling={false}
      numberOfLines={1}
      {...textProps}
      style={[styles.label, style]}
    />
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
