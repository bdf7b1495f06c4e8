import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../utils/theme';
import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="secondaryStrong" color="textMuted" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});
