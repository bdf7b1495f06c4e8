import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useLatestCalls } from '../../hooks/useLatestCalls';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { Call } from '../../utils/call';
import { AppText } from '../common/AppText';
import { CALL_ROW_HEIGHT, CallRow } from '../common/CallRow';
import { Card } from '../common/Card';
import { GradingDiagram } from '../common/GradingDiagram';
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
      <ScrollView alwaysBounceVertical={false}>
        {calls.map((call, index) => (
          <GroupedRow key={call.id} isFirst={index === 0} isLast={index === calls.length - 1}>
            <CallRow call={call} nowMs={nowMs} onPress={openReview} />
          </GroupedRow>
        ))}
        {calls.length === 0 && rowCount >= MINIMUM_EMPTY_STATE_ROW_COUNT && (
          <Card>
            <AppText variant="label">Read the runs, not the close</AppText>
            <GradingDiagram />
            <AppText variant="secondary" color="textMuted">
              Your latest calls will appear here.
            </AppText>
          </Card>
        )}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
});
