import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../utils/theme';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws one row of a card, so that the rows of a virtualized list look like a single card. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <View style={styles.separator} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  separator: {
    position: 'absolute',
    top: 0,
    left: SPACING.lg,
    right: SPACING.lg,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
}));
