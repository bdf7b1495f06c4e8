import { useNavigation } from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { closeSheet } from '../../services/notices';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function ImportLink(): ReactElement {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const hasFiles = useAppState((state) => state.files.length > 0);
  const label = hasFiles ? 'Import or manage files' : 'Import a CSV file';

  function handlePress(): void {
    closeSheet(runtime);
    navigation.navigate('Imports');
  }

  return (
    <Touchable aria-label={label} onPress={handlePress} style={styles.row}>
      <Icon glyph={FilePlus} color="accent" />
      <AppText variant="bodyStrong" color="accent" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg + SPACING.xs,
    paddingHorizontal: SPACING.xl,
  },
  label: { flex: 1 },
});
