export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  background: '#0B0E13',
  surface: '#151A22',
  raised: '#212833',
  border: '#252C38',
  grid: '#171C25',
  text: '#F2F4F8',
  textMuted: '#97A1B2',
  bull: '#2DD4A7',
  bear: '#FF6B7A',
  flat: '#A9B4C7',
  accent: '#FFB84D',
  accentFill: '#FFB84D',
  onAccent: '#1B1300',
  overlay: '#8FA8FF',
  /** The selected segment of a segmented control. */
  selectedSegment: '#0B0E13',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;

const LIGHT_COLORS: Colors = {
  background: '#F6F7F9',
  surface: '#FFFFFF',
  raised: '#ECEFF3',
  border: '#DFE3EA',
  grid: '#E9ECF1',
  text: '#11151C',
  textMuted: '#596475',
  bull: '#04795C',
  bear: '#C62A3F',
  flat: '#55627A',
  accent: '#965800',
  accentFill: '#FFB84D',
  onAccent: '#1B1300',
  overlay: '#3D5BD0',
  selectedSegment: '#FFFFFF',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** The highest opacity of a color behind text of the same color that keeps a contrast of 4.5. */
export const TINT_OPACITY: Record<ColorScheme, number> = { light: 0.07, dark: 0.13 };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { chip: 10, control: 12, button: 16, card: 18, sheet: 28 } as const;
export const MINIMUM_TOUCH_SIZE = 44;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** Appends an alpha channel to a `#RRGGBB` color. `opacity` is in [0, 1]. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
