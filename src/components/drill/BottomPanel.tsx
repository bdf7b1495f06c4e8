import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Drill } from '../../hooks/useDrill';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../utils/theme';
import { RevealCard } from '../reveal/RevealCard';
import { CallPrompt } from './CallPrompt';
import { DrillControls } from './DrillControls';
import { EndNotice } from './EndNotice';
import { ResultsStrip } from './ResultsStrip';

const PANEL_HEIGHT = 256;
const SHORT_PANEL_HEIGHT = 220;
/** Below this width, the factual line needs a smaller margin to stay on one line. */
const SMALL_PHONE_WIDTH = 340;
/** Large text grows the panel up to this fraction of the window, and then scrolls inside it. */
const MAXIMUM_WINDOW_FRACTION = 0.45;

interface BottomPanelProps {
  drill: Drill;
  showsResults?: boolean;
}

/** The prompt or reveal above its controls. Its height is the same in every phase. */
export function BottomPanel({ drill, showsResults }: BottomPanelProps): ReactElement {
  const { width, height, fontScale, isShort } = useLayout();
  const baseHeight = isShort ? SHORT_PANEL_HEIGHT : PANEL_HEIGHT;
  const scaledHeight = Math.min(baseHeight * fontScale, height * MAXIMUM_WINDOW_FRACTION);
  return (
    <View
      style={[
        styles.panel,
        isShort && styles.shortPanel,
        width < SMALL_PHONE_WIDTH && styles.smallPhonePanel,
        { height: Math.max(baseHeight, scaledHeight) },
      ]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {showsResults && (
          // The strip stays mounted, because mounting it again would slow Next.
          <View style={drill.phase === 'reveal' && styles.hidden}>
            <ResultsStrip />
          </View>
        )}
        {drill.phase === 'reveal' ? (
          <RevealCard call={drill.call} candle={drill.candle} fact={drill.fact} />
        ) : (
          <View style={styles.message}>
            {drill.phase === 'call' ? <CallPrompt /> : <EndNotice />}
          </View>
        )}
      </ScrollView>
      <DrillControls phase={drill.phase} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  shortPanel: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  smallPhonePanel: { paddingHorizontal: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.xs },
  hidden: { display: 'none' },
  message: { flexGrow: 1, justifyContent: 'center' },
});
