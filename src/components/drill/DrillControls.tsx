import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Drill } from '../../hooks/useDrill';
import { usePhaseGuard } from '../../hooks/usePhaseGuard';
import { CallButtons } from './CallButtons';
import { NextButton } from './NextButton';

interface DrillControlsProps {
  phase: Drill['phase'];
  /** Stacks the call buttons in the parent's free height. */
  isStacked?: boolean;
}

/** The call buttons and Next are hidden instead of unmounted, because their icons mount slowly. */
export function DrillControls({ phase, isStacked = false }: DrillControlsProps): ReactElement {
  const isGuarding = usePhaseGuard(phase);
  const isCalling = phase === 'call';
  return (
    <>
      <View style={isCalling ? isStacked && styles.stack : styles.hidden}>
        <CallButtons isStacked={isStacked} isDisabled={isCalling && isGuarding} />
      </View>
      <View style={isCalling && styles.hidden}>
        <NextButton
          action={phase === 'ended' ? 'restart' : 'next'}
          isStacked={isStacked}
          isDisabled={!isCalling && isGuarding}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1 },
  hidden: { display: 'none' },
});
