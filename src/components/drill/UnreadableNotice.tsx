import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useCurrentSource } from '../../hooks/useCurrentSource';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { openTimeframe } from '../../services/drill';
import { showSheet } from '../../services/notices';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function UnreadableNotice(): ReactElement {
  const runtime = useRuntime();
  const timeframe = useAppState((state) => state.settings.currentTimeframe);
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
        <Button label="Try again" onPress={() => void openTimeframe(runtime, timeframe)} />
        <Button
          variant="secondary"
          label="Choose a market"
          onPress={() => showSheet(runtime, 'markets')}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
