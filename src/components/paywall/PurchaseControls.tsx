import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import type { StorePrice } from '../../hooks/useStorePrice';
import type { PurchaseStatus } from '../../services/appState';
import { buyUnlock, restoreUnlock } from '../../services/purchase';
import { SPACING } from '../../utils/theme';
import { Button } from '../common/Button';
import { PurchaseNotice, type NoticeKind } from './PurchaseNotice';

interface PurchaseControlsProps {
  price: StorePrice;
  onRetryPrice: () => void;
}

function selectNoticeKind(status: PurchaseStatus, price: StorePrice): NoticeKind | null {
  if (status === 'pending' || status === 'cancelled' || status === 'failed') return status;
  return price.status === 'unavailable' ? 'priceUnavailable' : null;
}

function getBuyLabel(status: PurchaseStatus, price: StorePrice): string {
  if (status === 'buying') return 'Waiting for the store…';
  return price.status === 'ready' ? `Unlock for ${price.text}` : 'Getting the price…';
}

export function PurchaseControls({ price, onRetryPrice }: PurchaseControlsProps): ReactElement {
  const runtime = useRuntime();
  const status = useAppState((state) => state.purchaseStatus);
  const { kind, isShort, hasLargeText } = useLayout();
  const isInline = kind === 'split' && isShort && !hasLargeText;
  const buttonStyle = isInline && styles.inlineButton;
  const noticeKind = selectNoticeKind(status, price);
  return (
    <>
      {noticeKind && <PurchaseNotice kind={noticeKind} />}
      <View style={[styles.buttons, isInline && styles.inlineButtons]}>
        {price.status === 'unavailable' ? (
          <Button label="Try again" icon={RefreshCw} onPress={onRetryPrice} style={buttonStyle} />
        ) : (
          // It stays enabled while a payment is pending, because iOS never reports a declined one.
          <Button
            label={getBuyLabel(status, price)}
            variant={status === 'pending' ? 'secondary' : 'primary'}
            isBusy={status === 'buying' || price.status === 'loading'}
            isDisabled={status === 'restoring' || price.status === 'loading'}
            onPress={() => void buyUnlock(runtime)}
            style={buttonStyle}
          />
        )}
        <Button
          label={status === 'restoring' ? 'Restoring…' : 'Restore purchases'}
          variant="plain"
          isCompact
          isBusy={status === 'restoring'}
          isDisabled={status === 'buying'}
          onPress={() => void restoreUnlock(runtime)}
          style={buttonStyle}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.xs },
  inlineButtons: { flexDirection: 'row-reverse' },
  inlineButton: { flex: 1 },
});
