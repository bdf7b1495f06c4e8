import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { selectIsImportRunning, pickAndImportFile } from '../../services/importFlow';
import { FILE_LIMIT_TEXT } from '../../utils/csv/rejectionText';
import { MAXIMUM_FILE_COUNT } from '../../utils/importedFile';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

export function ImportFooter(): ReactElement {
  const runtime = useRuntime();
  const isAtLimit = useAppState((state) => state.files.length >= MAXIMUM_FILE_COUNT);
  const isRunning = useAppState(selectIsImportRunning);
  return (
    <View style={styles.footer}>
      {isAtLimit && (
        <View accessible>
          <AppText variant="secondaryStrong" color="accent" style={styles.limitText}>
            {FILE_LIMIT_TEXT.title}
          </AppText>
          <AppText variant="secondary" color="textMuted" style={styles.limitText}>
            {FILE_LIMIT_TEXT.message}
          </AppText>
        </View>
      )}
      <Button
        icon={FilePlus}
        label="Import a CSV file"
        isDisabled={isAtLimit}
        isBusy={isRunning}
        onPress={() => void pickAndImportFile(runtime)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  limitText: { textAlign: 'center' },
});
