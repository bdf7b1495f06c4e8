import { useLayoutEffect, type ReactElement } from 'react';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { useStorePrice } from '../../hooks/useStorePrice';
import { clearPurchaseNotice } from '../../services/purchase';
import { describeTrial } from '../../utils/paywallText';
import { BenefitList } from './BenefitList';
import { PaywallBody } from './PaywallBody';
import { PurchaseControls } from './PurchaseControls';

export function UnlockOffer({ title }: { title?: string }): ReactElement {
  const runtime = useRuntime();
  const { price, retryPrice } = useStorePrice();
  // The calls of a trial all fit the chunks that the launch loads.
  const message = useAppState((state) => describeTrial(state.entitlement, state.callChunks));
  useLayoutEffect(() => clearPurchaseNotice(runtime), [runtime]);
  return (
    <PaywallBody
      title={title}
      message={message}
      footer={<PurchaseControls price={price} onRetryPrice={retryPrice} />}
    >
      <BenefitList />
    </PaywallBody>
  );
}
