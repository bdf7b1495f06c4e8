import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../hooks/useRuntime';
import { MAXIMUM_FILE_COUNT } from '../../utils/importedFile';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';

export function ImportsHeading(): ReactElement {
  const fileCount = useAppState((state) => state.files.length);
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title">
          Your files
        </AppText>
        <Chip
          label={`${fileCount} of ${MAXIMUM_FILE_COUNT}`}
          color={fileCount >= MAXIMUM_FILE_COUNT ? 'accent' : 'textMuted'}
        />
      </View>
      <AppText variant="secondary" color="textMuted">
        Weekly, daily or 4-hour candles from your charting platform. Files never leave this device.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
