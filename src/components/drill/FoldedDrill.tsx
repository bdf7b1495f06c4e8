import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Drill } from '../../hooks/useDrill';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../utils/theme';
import { RevealColumn } from '../reveal/RevealColumn';
import { RevealHeadline } from '../reveal/RevealHeadline';
import { CallPrompt } from './CallPrompt';
import { DrillChart } from './DrillChart';
import { DrillControls } from './DrillControls';
import { DrillHeader } from './DrillHeader';
import { EndNotice } from './EndNotice';
import { IntroCard } from './IntroCard';
import { ResultsStrip } from './ResultsStrip';

const CONTROLS_WIDTH = 88;
const MESSAGE_HEIGHT = 68;

/** The cover-screen layout: the controls stack along the right edge, for one-handed use. */
export function FoldedDrill({ drill }: { drill: Drill }): ReactElement {
  const fontScale = Math.min(Math.max(1, useLayout().fontScale), 1.5);
  return (
    <>
      <DrillHeader />
      <View style={styles.body}>
        <DrillChart drill={drill} />
        <View style={[styles.controls, { width: CONTROLS_WIDTH * Math.sqrt(fontScale) }]}>
          {drill.phase === 'reveal' && <RevealColumn call={drill.call} candle={drill.candle} />}
          <DrillControls phase={drill.phase} isStacked />
        </View>
        <IntroCard drill={drill} />
      </View>
      <View style={styles.footer}>
        <View style={{ height: MESSAGE_HEIGHT * fontScale }}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.message}>
            {drill.phase === 'call' && <CallPrompt />}
            {drill.phase === 'reveal' && <RevealHeadline call={drill.call} fact={drill.fact} />}
            {drill.phase === 'ended' && <EndNotice />}
          </ScrollView>
        </View>
        <ResultsStrip />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', paddingRight: SPACING.sm },
  controls: { justifyContent: 'flex-end', gap: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  message: { flexGrow: 1, justifyContent: 'center' },
});
