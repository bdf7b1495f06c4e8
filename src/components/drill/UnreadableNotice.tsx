import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCurrentSource } from '../../hooks/useCurrentSource';
import { useLayout } from '../../hooks/useLayout';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { openTimeframe } from '../../services/drill';
import { showSheet } from '../../services/notices';
import { SPACING } from '../../utils/theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function UnreadableNotice(): ReactElement {
  const runtime = useRuntime();
  const timeframe = useAppState((state) => state.settings.currentTimeframe);
  const { kind, isShort } = useLayout();
  const isLandscapePhone = kind === 'split' && isShort;
  const remedy =
    useCurrentSource().kind === 'import'
      ? 'delete the file and import it again'
      : 'shuffle for a new set';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlert}
        title="These candles couldn’t be opened"
        message={`Your score is safe. If trying again doesn’t help, ${remedy}.`}
      >
        <View style={[styles.buttons, isLandscapePhone && styles.buttonRow]}>
          <Button
            isCompact={isLandscapePhone}
            label="Try again"
            onPress={() => void openTimeframe(runtime, timeframe)}
          />
          <Button
            variant="secondary"
            isCompact={isLandscapePhone}
            label="Choose a market"
            onPress={() => showSheet(runtime, 'markets')}
          />
        </View>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  buttons: { gap: SPACING.sm },
  buttonRow: { flexDirection: 'row', justifyContent: 'center', marginTop: -SPACING.md },
});
