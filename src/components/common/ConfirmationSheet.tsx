import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { acceptConfirmation, closeSheet } from '../../services/notices';
import { SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before a destructive action. Open it with requestConfirmation. */
export function ConfirmationSheet(): ReactElement | null {
  const runtime = useRuntime();
  const confirmation = useAppState((state) => state.confirmation);
  if (!confirmation) return null;
  return (
    <Sheet name="confirmation" header={confirmation.title}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText color="textMuted" style={styles.message}>
          {confirmation.message}
        </AppText>
        <Button
          variant="destructive"
          label={confirmation.confirmLabel}
          onPress={() => acceptConfirmation(runtime)}
        />
        <Button variant="secondary" label="Cancel" onPress={() => closeSheet(runtime)} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  message: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
