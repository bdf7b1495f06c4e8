import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { RADII, SPACING, type ColorName } from '../../utils/theme';
import { AppText } from './AppText';

export function Chip({
  label,
  color = 'textMuted',
}: {
  label: string;
  color?: ColorName;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <AppText variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    backgroundColor: colors.raised,
  },
  label: { textAlign: 'center' },
}));
