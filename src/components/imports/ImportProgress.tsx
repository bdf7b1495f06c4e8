import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface ImportProgressProps {
  fileName: string;
  /** From 0 to 1. */
  progress: number;
}

export function ImportProgress({ fileName, progress }: ImportProgressProps): ReactElement {
  const styles = useStyles();
  const label = `Importing ${fileName}`;
  const percent = Math.round(progress * 100);
  useAnnouncement(label);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={styles.heading}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {fileName}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            Reading and checking candles
          </AppText>
        </View>
        <AppText variant="bodyStrong" color="accent" isTabular>
          {percent}%
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.raised },
  fill: { flex: 1, borderRadius: 3, backgroundColor: colors.accentFill },
}));
