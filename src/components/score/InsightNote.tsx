import type { LucideIcon } from 'lucide-react-native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface InsightNoteProps {
  text: string;
  icon?: LucideIcon;
  /** Set if `text` reports a result, and not that there is none yet. */
  isHighlighted?: boolean;
}

export function InsightNote({
  text,
  icon = Lightbulb,
  isHighlighted,
}: InsightNoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <Icon glyph={icon} color={isHighlighted ? 'accent' : 'textMuted'} size={18} />
      <AppText variant="secondary" color={isHighlighted ? 'text' : 'textMuted'} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
