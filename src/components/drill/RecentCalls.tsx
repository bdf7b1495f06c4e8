import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, useCallback, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useLatestCalls } from '../../hooks/useLatestCalls';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { Call } from '../../utils/call';
import { CALL_ROW_HEIGHT, CallRow } from '../common/CallRow';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { GroupedRow } from '../common/GroupedRow';

const MINIMUM_EMPTY_STATE_ROW_COUNT = 4;

/** Fills its parent with as many of the latest calls as fit. */
export const RecentCalls = memo(function RecentCalls(): ReactElement {
  const navigation = useNavigation();
  const nowMs = useCurrentMinute();
  const { size, onLayout } = useMeasuredSize();
  const rowCount = Math.floor((size?.height ?? 0) / CALL_ROW_HEIGHT);
  const calls = useLatestCalls(rowCount);
  const openReview = useCallback(
    (call: Call) => navigation.navigate('Review', { callId: call.id }),
    [navigation],
  );

  return (
    <View testID="recent-calls" onLayout={onLayout} style={styles.list}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {calls.map((call, index) => (
          <GroupedRow key={call.id} isFirst={index === 0} isLast={index === calls.length - 1}>
            <CallRow call={call} nowMs={nowMs} onPress={openReview} />
          </GroupedRow>
        ))}
        {calls.length === 0 && rowCount >= MINIMUM_EMPTY_STATE_ROW_COUNT && (
          <Card style={styles.emptyCard}>
            <EmptyState
              icon={ListChecks}
              title="No calls yet"
              message="Your latest calls will appear here."
            />
          </Card>
        )}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1 },
  emptyCard: { flexGrow: 1, padding: 0 },
});
