import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../utils/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    padding: SPACING.lg,
    gap: SPACING.md,
  },
}));
