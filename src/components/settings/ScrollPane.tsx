import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';

export function ScrollPane({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {title !== undefined && (
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  title: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
