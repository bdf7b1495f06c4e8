import { DefaultTheme, type Theme } from '@react-navigation/native';
import { COLORS_BY_SCHEME, type ColorScheme } from '../../utils/theme';

function createNavigationTheme(scheme: ColorScheme): Theme {
  const { accent, background, text, border } = COLORS_BY_SCHEME[scheme];
  return {
    dark: scheme === 'dark',
    colors: { primary: accent, notification: accent, background, card: background, text, border },
    fonts: DefaultTheme.fonts,
  };
}

export const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};
