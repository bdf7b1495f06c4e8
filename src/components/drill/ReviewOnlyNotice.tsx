import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useRuntime } from '../../hooks/useRuntime';
import { showSheet } from '../../services/notices';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

export function ReviewOnlyNotice(): ReactElement {
  const runtime = useRuntime();
  const { hasLargeText } = useLayout();
  return (
    <View style={hasLargeText ? styles.stackedNotice : styles.notice}>
      <View style={!hasLargeText && styles.text}>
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
  stackedNotice: { gap: SPACING.sm },
  text: { flex: 1, gap: 2 },
});
