import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';
import { showSheet } from '../../services/notices';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

export function ReviewOnlyNotice(): ReactElement {
  const runtime = useRuntime();
  return (
    <View style={styles.notice}>
      <View style={styles.text}>
        <AppText role="heading" variant="label">
          Review-only mode
        </AppText>
        <AppText variant="secondary" color="textMuted">
          Your score and past calls stay open. Unlock to make more.
        </AppText>
      </View>
      <Button label="Unlock" isCompact onPress={() => showSheet(runtime, 'paywall')} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
