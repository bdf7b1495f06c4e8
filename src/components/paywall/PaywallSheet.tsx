import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useAppState } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import { SPACING } from '../../utils/theme';
import { AppMark } from '../common/AppMark';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { UnlockConfirmation } from './UnlockConfirmation';
import { UnlockOffer } from './UnlockOffer';

export function PaywallSheet(): ReactElement {
  const styles = useStyles();
  const isUnlocked = useAppState((state) => state.entitlement.unlocked);
  const { isShort } = useLayout();
  const title = isUnlocked ? 'Wickcall is unlocked' : 'Keep drilling';
  const mark = (
    <View style={styles.mark}>
      <AppMark size={60} />
      {isUnlocked && (
        <View style={styles.badge}>
          <Icon glyph={Check} color="background" size={14} strokeWidth={3.5} />
        </View>
      )}
    </View>
  );
  // A short window has no room for the mark, so the title moves from the body to the header.
  const bodyTitle = isShort ? undefined : title;
  return (
    <Sheet name="paywall" header={isShort ? title : mark}>
      {isUnlocked ? <UnlockConfirmation title={bodyTitle} /> : <UnlockOffer title={bodyTitle} />}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: { padding: SPACING.sm, paddingLeft: SPACING.xs },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: SPACING.xs,
    borderRadius: 14,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.bull,
  },
}));
