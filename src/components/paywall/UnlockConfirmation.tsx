import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import { closeSheet } from '../../services/notices';
import { Button } from '../common/Button';
import { BenefitList } from './BenefitList';
import { PaywallBody } from './PaywallBody';

export function UnlockConfirmation({ title }: { title?: string }): ReactElement {
  const runtime = useRuntime();
  useAnnouncement('Wickcall is unlocked');
  return (
    <PaywallBody
      title={title}
      message="Thank you. Your score and streak are right where you left them."
      footer={<Button label="Continue" onPress={() => closeSheet(runtime)} />}
    >
      <BenefitList isOwned />
    </PaywallBody>
  );
}
