import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ActionRowProps {
  label: string;
  trailingIcon: LucideIcon;
  /** Replaces the icon with a spinner and ignores presses. */
  isBusy?: boolean;
  onPress: () => void;
}

export function ActionRow({ label, trailingIcon, isBusy, onPress }: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      <AppText color={isBusy ? 'textMuted' : 'text'} style={styles.label}>
        {label}
      </AppText>
      {isBusy ? (
        <ActivityIndicator color={colors.textMuted} />
      ) : (
        <Icon glyph={trailingIcon} color="textMuted" size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
