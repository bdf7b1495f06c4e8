import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useLayout } from '../../hooks/useLayout';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import type { SheetName } from '../../services/appState';
import { closeSheet } from '../../services/notices';
import { SheetPanel } from './SheetPanel';

const ANIMATION_DURATION_MS = 220;

interface SheetProps {
  name: SheetName;
  /** Shown left of the close button. A string is rendered as the sheet's heading. */
  header: string | ReactElement;
  /** Gives the sheet its maximum height, as a virtualized list requires. */
  isFullHeight?: boolean;
  /** Mounted only while the sheet is on screen. Content that can overflow must scroll. */
  children: ReactNode;
}

/**
 * A bottom sheet that is open while `openSheet` equals `name`. It renders inside the root view,
 * not in a native modal, so that toasts appear above it.
 */
export function Sheet({ name, header, isFullHeight, children }: SheetProps): ReactElement | null {
  const runtime = useRuntime();
  const isOpen = useAppState((state) => state.openSheet === name);
  const { width, height } = useLayout();
  const reducesMotion = useReducedMotion();

  // Modal registers its back handler on mounting, and Android calls the newest handler first.
  // Mounting on demand therefore gives the sheet priority over the navigator.
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);
  if (!isMounted) return null;

  const handleClose = (): void => closeSheet(runtime);
  return (
    <Modal
      isVisible={isOpen}
      coverScreen={false}
      deviceWidth={width}
      deviceHeight={height}
      animationIn={reducesMotion ? 'fadeIn' : 'slideInUp'}
      animationOut={reducesMotion ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionInTiming={ANIMATION_DURATION_MS}
      backdropTransitionOutTiming={ANIMATION_DURATION_MS}
      backdropOpacity={0.6}
      useNativeDriver
      // The default backdrop reads element.ref, which React 19 reports as an error.
      customBackdrop={
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={handleClose}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={handleClose}
      onModalHide={() => setIsMounted(false)}
      style={styles.modal}
    >
      <SheetPanel header={header} isFullHeight={isFullHeight} onClose={handleClose}>
        {children}
      </SheetPanel>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end', alignItems: 'center' },
  backdrop: { flex: 1, backgroundColor: 'black' },
});
