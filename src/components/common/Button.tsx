import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MINIMUM_TOUCH_SIZE, RADII, SPACING, type ColorName } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: 'accentFill', content: 'onAccent' },
  secondary: { fill: 'raised', content: 'text' },
  destructive: { fill: 'bear', content: 'background' },
  plain: { content: 'textMuted' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const fillColor = fill && colors[isDisabled ? 'raised' : fill];
  const contentColor = isDisabled ? 'textMuted' : content;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: fillColor }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isBusy && <Icon glyph={icon} color={contentColor} size={18} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'label'}
        color={contentColor}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MINIMUM_TOUCH_SIZE },
  label: { flexShrink: 1, textAlign: 'center' },
});
