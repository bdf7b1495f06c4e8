import BadgeCheck from 'lucide-react-native/icons/badge-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { showSheet } from '../../services/notices';
import { restoreUnlock, selectIsStoreBusy } from '../../services/purchase';
import { SPACING } from '../../utils/theme';
import { Button } from '../common/Button';
import { GroupedRow } from '../common/GroupedRow';
import { IconRow } from '../common/IconRow';
import { PURCHASE_NOTICES } from '../paywall/PurchaseNotice';
import { ActionRow } from './ActionRow';
import { FreeCallMeter } from './FreeCallMeter';

function TrialCard(): ReactElement {
  const runtime = useRuntime();
  const { hasLargeText } = useLayout();
  const isPending = useAppState((state) => state.purchaseStatus === 'pending');
  const isStoreBusy = useAppState(selectIsStoreBusy);
  return (
    <View>
      <GroupedRow isFirst isLast={false}>
        <View style={[styles.trial, !hasLargeText && styles.inlineTrial]}>
          <FreeCallMeter />
          <Button label="Unlock" isCompact onPress={() => showSheet(runtime, 'paywall')} />
        </View>
      </GroupedRow>
      {isPending && (
        <GroupedRow isFirst={false} isLast={false}>
          <IconRow {...PURCHASE_NOTICES.pending} />
        </GroupedRow>
      )}
      <GroupedRow isFirst={false} isLast>
        <ActionRow
          label={isStoreBusy ? 'Waiting for the store…' : 'Restore purchases'}
          trailingIcon={RotateCcw}
          isBusy={isStoreBusy}
          onPress={() => void restoreUnlock(runtime)}
        />
      </GroupedRow>
    </View>
  );
}

export function UnlockSection(): ReactElement {
  const isUnlocked = useAppState((state) => state.entitlement.unlocked);
  if (!isUnlocked) return <TrialCard />;
  return (
    <GroupedRow isFirst isLast>
      <IconRow
        icon={BadgeCheck}
        iconColor="bull"
        title="Unlocked for good"
        text="Unlimited calls here, and on your other devices on the same store account."
      />
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  trial: { gap: SPACING.lg, padding: SPACING.lg },
  inlineTrial: { flexDirection: 'row', alignItems: 'center' },
});
