import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { dismissImportResult } from '../../services/importFlow';
import { applyOpacity, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

const BORDER_OPACITY = 0.5;

interface ResultCardProps {
  isSuccess: boolean;
  title: string;
  fileName: string;
  message: string;
  children?: ReactNode;
}

/** Reports how the last import ended. It stays until it is dismissed, unlike a toast. */
export function ResultCard({
  isSuccess,
  title,
  fileName,
  message,
  children,
}: ResultCardProps): ReactElement {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const color = isSuccess ? 'bull' : 'bear';
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card style={[styles.card, { borderColor: applyOpacity(colors[color], BORDER_OPACITY) }]}>
      <View style={styles.heading}>
        <Icon glyph={isSuccess ? CircleCheck : CircleAlert} color={color} size={22} />
        <View style={styles.text}>
          <AppText role="heading" variant="label">
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={2}>
            {fileName}
          </AppText>
        </View>
        <View style={styles.dismissButton}>
          <IconButton
            icon={X}
            color="textMuted"
            label="Dismiss"
            onPress={() => dismissImportResult(runtime)}
          />
        </View>
      </View>
      <AppText>{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1 },
  heading: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  dismissButton: { marginTop: -SPACING.md, marginHorizontal: -SPACING.md },
});
