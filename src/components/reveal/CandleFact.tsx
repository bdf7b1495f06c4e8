import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../common/AppText';

/** The factual line of a reveal. A narrow pane uses the caption size to keep it on one line. */
export function CandleFact({ fact }: { fact: string }): ReactElement {
  const { isNarrow, hasLargeText } = useLayout();
  const isCompact = isNarrow && !hasLargeText;
  return (
    <AppText variant={isCompact ? 'caption' : 'secondary'} color="overlay" style={styles.fact}>
      {fact}
    </AppText>
  );
}

const styles = StyleSheet.create({
  fact: { letterSpacing: -0.2 },
});
