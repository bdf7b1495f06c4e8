import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../hooks/useTheme';

interface ScreenProps {
  /** Set on screens without the tab bar, which otherwise covers the bottom inset. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

/** Fills the window and keeps its children inside the safe area. */
export function Screen({ hasBottomInset, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    // Equal side insets keep the gutter of a split layout at the center of the window.
    paddingHorizontal: Math.max(insets.left, insets.right),
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return <View style={[styles.screen, padding]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
