import type { ReactElement } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import type { Score } from '../../hooks/useScore';
import { requestConfirmation } from '../../services/notices';
import { resetScore } from '../../services/resetScore';
import { formatCount } from '../../utils/numberFormat';
import { Button } from '../common/Button';

/** Removes the calls in the active filter, after a confirmation that names them. */
export function ResetButton({ score }: { score: Score }): ReactElement {
  const runtime = useRuntime();
  const { sourceId, currentSource, calls } = score;

  function confirmReset(): void {
    const countText = formatCount(calls.length, 'call');
    const scopeText =
      sourceId === null
        ? `${countText} across all markets.`
        : `${countText} on ${currentSource.shortName}. Other markets keep theirs.`;
    const freeCallsText = runtime.store.getState().entitlement.unlocked
      ? ''
      : ', and it doesn’t bring back free calls';
    requestConfirmation(runtime, {
      title: sourceId === null ? 'Reset your score?' : 'Reset this market?',
      message: `This deletes ${scopeText} It can’t be undone${freeCallsText}.`,
      confirmLabel: `Delete ${countText}`,
      onConfirm: () => resetScore(runtime, sourceId),
    });
  }

  return <Button variant="plain" isCompact label="Reset" onPress={confirmReset} />;
}
