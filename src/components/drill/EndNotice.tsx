import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentSource } from '../../hooks/useCurrentSource';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../common/AppText';

export function EndNotice(): ReactElement {
  const isFile = useCurrentSource().kind === 'import';
  const { kind, isNarrow } = useLayout();
  return (
    <View style={styles.notice}>
      <AppText role="heading" variant={isNarrow || kind === 'folded' ? 'label' : 'heading'}>
        {isFile ? 'That’s the end of this file' : 'That’s the end of this history'}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        Restart from the beginning, or shuffle to a candle you haven’t called.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 2 },
});
