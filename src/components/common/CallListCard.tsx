import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { createStylesHook } from '../../hooks/useTheme';
import type { Call } from '../../utils/call';
import { RADII } from '../../utils/theme';
import { CallRow } from './CallRow';
import { GroupedRow } from './GroupedRow';

interface CallListCardProps {
  calls: readonly Call[];
  selectedCall?: Call;
  onPress: (call: Call) => void;
  /** Shown if `calls` is empty. */
  emptyContent?: ReactElement;
}

/** A card of a few calls that fills its parent. */
export function CallListCard({
  calls,
  selectedCall,
  onPress,
  emptyContent,
}: CallListCardProps): ReactElement {
  const styles = useStyles();
  const nowMs = useCurrentMinute();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.card}
      contentContainerStyle={styles.content}
    >
      {calls.map((call, index) => (
        <GroupedRow key={call.id} isFirst={index === 0} isLast={index === calls.length - 1}>
          <CallRow
            call={call}
            nowMs={nowMs}
            isSelected={selectedCall && call === selectedCall}
            onPress={onPress}
          />
        </GroupedRow>
      ))}
      {calls.length === 0 && emptyContent}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
}));
