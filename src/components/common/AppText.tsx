import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { FONT_FAMILIES, type ColorName } from '../../utils/theme';

const VARIANT_STYLES = StyleSheet.create({
  display: { fontSize: 46, lineHeight: 52, letterSpacing: -1, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, fontFamily: FONT_FAMILIES.bold },
  label: { fontSize: 16, lineHeight: 21, letterSpacing: -0.15, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 15, lineHeight: 21, letterSpacing: -0.1, fontFamily: FONT_FAMILIES.regular },
  bodyStrong: {
    fontSize: 15,
    lineHeight: 21,
    letterSpacing: -0.1,
    fontFamily: FONT_FAMILIES.semibold,
  },
  secondary: {
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: -0.1,
    fontFamily: FONT_FAMILIES.regular,
  },
  secondaryStrong: {
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: -0.1,
    fontFamily: FONT_FAMILIES.semibold,
  },
  caption: { fontSize: 11, lineHeight: 14, fontFamily: FONT_FAMILIES.regular },
  captionStrong: { fontSize: 11, lineHeight: 14, fontFamily: FONT_FAMILIES.semibold },
});

const MAXIMUM_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_STYLES;
  color?: ColorName;
  /** Uses digits of equal width, for prices and counts. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      {...textProps}
      style={[
        VARIANT_STYLES[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
