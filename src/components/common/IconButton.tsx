import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createStylesHook } from '../../hooks/useTheme';
import { MINIMUM_TOUCH_SIZE, type ColorName } from '../../utils/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled, isDisabled && styles.disabled]}
    >
      <Icon glyph={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    borderRadius: MINIMUM_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.surface },
  disabled: { opacity: 0.35 },
}));
