import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { useSheetDrag } from '../../hooks/useSheetDrag';
import { createStylesHook } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAXIMUM_WIDTH = 520;
const MAXIMUM_HEIGHT = 800;

interface SheetPanelProps {
  header: string | ReactElement;
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function SheetPanel({
  header,
  isFullHeight,
  onClose,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, isShort } = useLayout();
  const { gesture, dragStyle } = useSheetDrag(onClose);
  const maxHeight = Math.min(
    MAXIMUM_HEIGHT,
    height - insets.top - (isShort ? SPACING.md : SPACING.xl),
  );
  const sizeStyle = {
    maxHeight,
    height: isFullHeight ? maxHeight : undefined,
    paddingBottom: insets.bottom,
  };

  return (
    <Animated.View
      role="dialog"
      aria-modal
      onAccessibilityEscape={onClose}
      style={[styles.panel, sizeStyle, dragStyle]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <View style={styles.grabber} />
          <View style={styles.header}>
            {typeof header === 'string' ? (
              <AppText role="heading" variant="heading" style={styles.title}>
                {header}
              </AppText>
            ) : (
              header
            )}
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    width: '100%',
    maxWidth: MAXIMUM_WIDTH,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1, alignSelf: 'center', paddingLeft: SPACING.xs },
}));
