import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING, type ColorName } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface IconRowProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** A titled paragraph beside an icon, as one row of a card. */
export function IconRow({
  icon,
  iconColor = 'accent',
  title,
  text,
  style,
}: IconRowProps): ReactElement {
  return (
    <View accessible style={[styles.row, style]}>
      <Icon glyph={icon} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textMuted">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1, gap: 2 },
});
