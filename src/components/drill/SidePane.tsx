import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Drill } from '../../hooks/useDrill';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../utils/theme';
import { BottomPanel } from './BottomPanel';
import { RecentCalls } from './RecentCalls';
import { ResultsStrip } from './ResultsStrip';

/** The right pane of the split layout. */
export function SidePane({ drill }: { drill: Drill }): ReactElement {
  const { isShort } = useLayout();
  return (
    <>
      <View style={[styles.history, isShort && styles.shortHistory]}>
        <ResultsStrip />
        <RecentCalls />
      </View>
      <BottomPanel drill={drill} />
    </>
  );
}

const styles = StyleSheet.create({
  history: { flex: 1, gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
  shortHistory: { gap: SPACING.xs, paddingBottom: 0 },
});
