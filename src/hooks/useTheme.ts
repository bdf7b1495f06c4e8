import { createContext, use } from 'react';
import type { StyleSheet } from 'react-native';
import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from '../utils/theme';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS_BY_SCHEME[scheme] };
}

/** Builds the styles once for each color scheme, and returns a hook that selects the active ones. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const stylesByScheme = {
    light: buildStyles(COLORS_BY_SCHEME.light),
    dark: buildStyles(COLORS_BY_SCHEME.dark),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
