import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { Review } from '../../hooks/useReview';
import { listPageCalls } from '../../utils/callFilter';
import { CALL_ROW_HEIGHT, CallRow } from '../common/CallRow';
import { GroupedRow } from '../common/GroupedRow';

/** Fills its parent with the page of the call log that contains the selected call. */
export function NearbyCalls({ review }: { review: Review }): ReactElement {
  const { calls, selectedIndex, selectCall } = review;
  const nowMs = useCurrentMinute();
  const { size, onLayout } = useMeasuredSize();
  const rowCount = Math.floor((size?.height ?? 0) / CALL_ROW_HEIGHT);
  const pageCalls = rowCount > 0 ? listPageCalls(calls, selectedIndex, rowCount) : [];

  return (
    <View testID="recent-calls" onLayout={onLayout} style={styles.list}>
      <ScrollView alwaysBounceVertical={false}>
        {pageCalls.map((call, index) => (
          <GroupedRow key={call.id} isFirst={index === 0} isLast={index === pageCalls.length - 1}>
            <CallRow
              call={call}
              nowMs={nowMs}
              isSelected={call === calls[selectedIndex]}
              onPress={selectCall}
            />
          </GroupedRow>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
