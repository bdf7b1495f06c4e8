import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectLayoutKind, type LayoutKind } from '../utils/layout';

const SHORT_WINDOW_HEIGHT = 700;
const NARROW_PANE_WIDTH = 384;
const LARGE_FONT_SCALE = 1.3;

export interface Layout {
  kind: LayoutKind;
  width: number;
  height: number;
  fontScale: number;
  /** True where vertical padding must shrink, as on small phones and in landscape. */
  isShort: boolean;
  /** True where one pane is too narrow for the long form of a label. */
  isNarrow: boolean;
  /** True where rows of text must wrap or stack because of the system text size. */
  hasLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const kind = selectLayoutKind({ width, height });
  const insets = useSafeAreaInsets();
  const safeWidth = width - 2 * Math.max(insets.left, insets.right);
  const paneWidth = kind === 'split' ? safeWidth / 2 : safeWidth;
  return {
    kind,
    width,
    height,
    fontScale,
    isShort: height < SHORT_WINDOW_HEIGHT,
    isNarrow: paneWidth < NARROW_PANE_WIDTH * fontScale,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
