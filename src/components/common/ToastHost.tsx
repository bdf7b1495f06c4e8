import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import type { Toast } from '../../services/appState';
import { dismissToast } from '../../services/notices';
import { MINIMUM_TOUCH_SIZE, RADII, SPACING, type ColorName } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5000;

const TONE_ICONS: Record<Toast['tone'], { glyph: LucideIcon; color: ColorName }> = {
  error: { glyph: CircleAlert, color: 'bear' },
  info: { glyph: Info, color: 'accent' },
  success: { glyph: CircleCheck, color: 'bull' },
};

function ToastBanner({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast.message);
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(runtime), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [runtime, toast]);

  return (
    <View pointerEvents="box-none" style={[styles.host, { top: insets.top + SPACING.sm }]}>
      <Touchable
        role="alert"
        accessibilityHint="Dismisses this message"
        onPress={() => dismissToast(runtime)}
        style={styles.toast}
      >
        <Icon {...TONE_ICONS[toast.tone]} />
        <AppText variant="bodyStrong" style={styles.message}>
          {toast.message}
        </AppText>
      </Touchable>
    </View>
  );
}

export function ToastHost(): ReactElement | null {
  const toast = useAppState((state) => state.toast);
  return toast && <ToastBanner toast={toast} />;
}

const useStyles = createStylesHook((colors) => ({
  // react-native-modal gives a sheet a zIndex of 2.
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    zIndex: 3,
    alignItems: 'center',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)',
  },
  message: { flexShrink: 1 },
}));
