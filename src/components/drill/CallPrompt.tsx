import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useAppState } from '../../hooks/useRuntime';
import { describeGradingRule } from '../../utils/callText';
import { canMakeCall } from '../../utils/entitlement';
import { AppText } from '../common/AppText';
import { ReviewOnlyNotice } from './ReviewOnlyNotice';

export function CallPrompt(): ReactElement {
  const threshold = useAppState((state) => state.settings.threshold);
  const isReviewOnly = useAppState((state) => !canMakeCall(state.entitlement));
  const { kind, isNarrow, isShort, hasLargeText } = useLayout();
  if (isReviewOnly) return <ReviewOnlyNotice />;
  const hasRoomForRule = !hasLargeText || (!isShort && kind !== 'folded');
  return (
    <View style={styles.prompt}>
      <AppText role="heading" variant={isNarrow || kind === 'folded' ? 'label' : 'heading'}>
        How will it expand off the open?
      </AppText>
      {hasRoomForRule && (
        <AppText variant="secondary" color="textMuted">
          {describeGradingRule(threshold)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 2 },
});
