import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDrill } from '../../hooks/useDrill';
import { useLayout } from '../../hooks/useLayout';
import { useSeriesPrefetch } from '../../hooks/useSeriesPrefetch';
import { SPACING } from '../../utils/theme';
import { Screen } from '../common/Screen';
import { SplitPanes } from '../common/SplitPanes';
import { BottomPanel } from './BottomPanel';
import { DrillChart } from './DrillChart';
import { DrillHeader } from './DrillHeader';
import { FoldedDrill } from './FoldedDrill';
import { IntroCard } from './IntroCard';
import { SidePane } from './SidePane';
import { UnreadableNotice } from './UnreadableNotice';

function DrillContent(): ReactElement {
  const drill = useDrill();
  const { kind } = useLayout();
  useSeriesPrefetch();

  if (drill.phase === 'unreadable') {
    return (
      <>
        <DrillHeader />
        <UnreadableNotice />
      </>
    );
  }
  if (kind === 'folded') return <FoldedDrill drill={drill} />;

  const chartPane = (
    <View style={styles.chartPane}>
      <DrillHeader />
      <View style={styles.chartPane}>
        <DrillChart drill={drill} />
        <IntroCard drill={drill} />
      </View>
    </View>
  );
  if (kind === 'split')
    return (
      <SplitPanes
        left={<View style={styles.leftPane}>{chartPane}</View>}
        right={<SidePane drill={drill} />}
      />
    );
  return (
    <>
      {chartPane}
      <BottomPanel drill={drill} showsResults />
    </>
  );
}

export function DrillScreen(): ReactElement {
  return (
    <Screen>
      <DrillContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chartPane: { flex: 1 },
  leftPane: { flex: 1, paddingRight: SPACING.md, paddingBottom: SPACING.sm },
});
