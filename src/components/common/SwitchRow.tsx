import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { applyOpacity, MINIMUM_TOUCH_SIZE, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  /** Shown left of the label. */
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a native switch is less than 44 points tall. */
export function SwitchRow({
  label,
  description,
  leading,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const offColor = applyOpacity(colors.textMuted, 0.4);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {leading}
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      <View aria-hidden pointerEvents="none">
        <Switch
          value={isOn}
          trackColor={{ true: colors.accentFill, false: offColor }}
          thumbColor="#FFFFFF"
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
});
