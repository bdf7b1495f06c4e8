import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useCallExport } from '../../hooks/useCallExport';
import { useTheme } from '../../hooks/useTheme';
import { MINIMUM_TOUCH_SIZE } from '../../utils/theme';
import { IconButton } from '../common/IconButton';

export function ExportButton(): ReactElement {
  const { colors } = useTheme();
  const { isExporting, startExport } = useCallExport();
  return isExporting ? (
    <ActivityIndicator
      accessible
      aria-label="Exporting your calls"
      color={colors.accent}
      style={styles.spinner}
    />
  ) : (
    <IconButton icon={Share} label="Export all calls as CSV" isFilled onPress={startExport} />
  );
}

const styles = StyleSheet.create({
  spinner: { width: MINIMUM_TOUCH_SIZE, height: MINIMUM_TOUCH_SIZE },
});
