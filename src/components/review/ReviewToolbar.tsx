import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { Review } from '../../hooks/useReview';
import { SPACING } from '../../utils/theme';
import { BackButton } from '../common/BackButton';
import { SwitchRow } from '../common/SwitchRow';

const SWITCH_WIDTH = 64;
const LABEL_WIDTH = 88;

export function ReviewToolbar({ review }: { review: Review }): ReactElement {
  const { fontScale } = useLayout();
  return (
    <View style={styles.toolbar}>
      <BackButton />
      <View style={[styles.filter, { width: SWITCH_WIDTH + LABEL_WIDTH * fontScale }]}>
        <SwitchRow
          label="Misses only"
          isOn={review.showsMissesOnly}
          onChange={review.setShowsMissesOnly}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', paddingRight: SPACING.lg },
  filter: { flexShrink: 1 },
});
