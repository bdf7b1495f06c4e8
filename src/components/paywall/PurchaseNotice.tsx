import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../utils/theme';
import { IconRow, type IconRowProps } from '../common/IconRow';

export type NoticeKind = 'pending' | 'cancelled' | 'failed' | 'priceUnavailable';

export const PURCHASE_NOTICES: Record<NoticeKind, IconRowProps> = {
  pending: {
    icon: Clock,
    title: 'Waiting for approval',
    text: 'Wickcall unlocks once the payment is approved.',
  },
  cancelled: {
    icon: Info,
    iconColor: 'textMuted',
    title: 'Purchase cancelled',
    text: 'You weren’t charged.',
  },
  failed: {
    icon: CircleAlert,
    iconColor: 'bear',
    title: 'Purchase not completed',
    text: 'If you were charged, Wickcall unlocks once the store confirms.',
  },
  priceUnavailable: {
    icon: CloudOff,
    iconColor: 'textMuted',
    title: 'Couldn’t get the price',
    text: 'Check your connection and store account.',
  },
};

export function PurchaseNotice({ kind }: { kind: NoticeKind }): ReactElement {
  const styles = useStyles();
  const notice = PURCHASE_NOTICES[kind];
  useAnnouncement(`${notice.title}. ${notice.text}`);
  return <IconRow {...notice} style={styles.notice} />;
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
