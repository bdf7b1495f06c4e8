import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { Review } from '../../hooks/useReview';
import { listPageCalls } from '../../utils/callFilter';
import { CallListCard } from '../common/CallListCard';
import { CALL_ROW_HEIGHT } from '../common/CallRow';

/** Fills its parent with the page of the call log that contains the selected call. */
export function NearbyCalls({ review }: { review: Review }): ReactElement {
  const { calls, selectedIndex, selectCall } = review;
  const { size, onLayout } = useMeasuredSize();
  const rowCount = Math.floor((size?.height ?? 0) / CALL_ROW_HEIGHT);

  return (
    <View testID="recent-calls" onLayout={onLayout} style={styles.list}>
      {rowCount > 0 && (
        <CallListCard
          calls={listPageCalls(calls, selectedIndex, rowCount)}
          selectedCall={calls[selectedIndex]}
          onPress={selectCall}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
