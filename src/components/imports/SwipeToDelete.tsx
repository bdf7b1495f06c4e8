import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStylesHook } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface SwipeToDeleteProps {
  /** Called when a swipe to the left completes. The row then slides back. */
  onSwipe: () => void;
  /** The row moves with the pointer, so it must ignore the press that ends a swipe. */
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeToDelete({ onSwipe, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function handleOpen(): void {
    swipeableRef.current?.close();
    onSwipe();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={handleOpen}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon glyph={Trash} color="background" />
          <AppText variant="secondaryStrong" color="background">
            Delete
          </AppText>
        </View>
      )}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { borderRadius: RADII.card },
  content: { backgroundColor: colors.surface },
  action: {
    minWidth: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.bear,
  },
}));
