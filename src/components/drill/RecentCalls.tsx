import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLatestCalls } from '../../hooks/useLatestCalls';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { Call } from '../../utils/call';
import { CallListCard } from '../common/CallListCard';
import { CALL_ROW_HEIGHT } from '../common/CallRow';
import { EmptyState } from '../common/EmptyState';

/** The height that the empty state needs, in rows. */
const EMPTY_STATE_ROW_COUNT = 4;

/** Fills its parent with as many of the latest calls as fit. */
export const RecentCalls = memo(function RecentCalls(): ReactElement {
  const navigation = useNavigation();
  const { size, onLayout } = useMeasuredSize();
  const rowCount = Math.floor((size?.height ?? 0) / CALL_ROW_HEIGHT);
  const calls = useLatestCalls(rowCount);
  const openReview = useCallback(
    (call: Call) => navigation.navigate('Review', { callId: call.id }),
    [navigation],
  );

  return (
    <View testID="recent-calls" onLayout={onLayout} style={styles.list}>
      {rowCount >= (calls.length === 0 ? EMPTY_STATE_ROW_COUNT : 1) && (
        <CallListCard
          calls={calls}
          onPress={openReview}
          emptyContent={
            <EmptyState
              icon={ListChecks}
              title="No calls yet"
              message="Your latest calls will appear here."
            />
          }
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
});
