import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Review } from '../../hooks/useReview';
import { getElement } from '../../utils/arrays';
import { formatNumber } from '../../utils/numberFormat';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

export function CallStepper({ review }: { review: Review }): ReactElement {
  const { calls, selectedIndex, showsMissesOnly, selectCall } = review;
  const noun = showsMissesOnly ? 'miss' : 'call';
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${noun}`}
        color="accent"
        isFilled
        isDisabled={selectedIndex === 0}
        onPress={() => selectCall(getElement(calls, selectedIndex - 1))}
      />
      <AppText variant="bodyStrong" isTabular style={styles.position}>
        {showsMissesOnly ? 'Miss' : 'Call'} {formatNumber(selectedIndex + 1)} of{' '}
        {formatNumber(calls.length)}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={`Next ${noun}`}
        color="accent"
        isFilled
        isDisabled={selectedIndex === calls.length - 1}
        onPress={() => selectCall(getElement(calls, selectedIndex + 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  position: { flex: 1, textAlign: 'center' },
});
