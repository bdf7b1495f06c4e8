import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';

interface PaywallBodyProps {
  title?: string;
  message: string;
  /** Stays in view below the scrolling content, unless large text leaves no room for that. */
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallBody({ title, message, footer, children }: PaywallBodyProps): ReactElement {
  const { hasLargeText } = useLayout();
  const footerView = <View style={styles.footer}>{footer}</View>;
  return (
    <>
      <ScrollView alwaysBounceVertical={false}>
        <View style={styles.content}>
          <View style={styles.introduction}>
            {title !== undefined && (
              <AppText role="heading" variant="title">
                {title}
              </AppText>
            )}
            <AppText color="textMuted">{message}</AppText>
          </View>
          {children}
        </View>
        {hasLargeText && footerView}
      </ScrollView>
      {!hasLargeText && footerView}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  introduction: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
