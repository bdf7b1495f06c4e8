import type { ReactElement } from 'react';
import type { Drill } from '../../hooks/useDrill';
import { CallButtons } from './CallButtons';
import { NextButton } from './NextButton';

/** The call buttons and Next stay mounted and take turns, because mounting their icons is slow. */
export function DrillControls({ phase }: Pick<Drill, 'phase'>): ReactElement {
  return (
    <>
      <CallButtons isVisible={phase === 'call'} />
      <NextButton phase="reveal" isVisible={phase === 'reveal'} />
      {phase === 'ended' && <NextButton phase="ended" isVisible />}
    </>
  );
}
