import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { GroupedRow } from '../common/GroupedRow';
import { Icon } from '../common/Icon';

const BENEFITS = [
  { glyph: InfinityIcon, text: 'Unlimited calls on every market' },
  { glyph: BadgeCheck, text: 'Pay once. No subscription' },
  { glyph: TabletSmartphone, text: 'Unlocks your other devices on the same store account' },
  { glyph: ShieldCheck, text: 'No sign-up, ads or tracking' },
];

/** What the unlock includes. If `isOwned`, each line has a check mark instead of its icon. */
export function BenefitList({ isOwned }: { isOwned?: boolean }): ReactElement {
  const { isShort } = useLayout();
  return (
    <View>
      {BENEFITS.map(({ glyph, text }, index) => (
        <GroupedRow key={text} isFirst={index === 0} isLast={index === BENEFITS.length - 1}>
          <View style={[styles.row, isShort && styles.shortRow]}>
            {isOwned ? <Icon glyph={Check} color="bull" /> : <Icon glyph={glyph} color="accent" />}
            <AppText style={styles.text}>{text}</AppText>
          </View>
        </GroupedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  shortRow: { paddingVertical: 10 },
  text: { flex: 1 },
});
