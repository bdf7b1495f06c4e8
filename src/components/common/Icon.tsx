import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../utils/theme';

interface IconProps {
  glyph: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** A decorative Lucide icon. The control that contains it carries the accessibility label. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  color = 'text',
  size = 20,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} style={styles.icon} />;
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
