import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Two equal panes. Each pane's own edge padding forms the gutter at the hinge. */
export function SplitPanes({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  return (
    <View style={styles.panes}>
      <View style={styles.pane}>{left}</View>
      <View style={styles.pane}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { width: '50%' },
});
