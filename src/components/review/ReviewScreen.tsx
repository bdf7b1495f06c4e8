import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useLayoutEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReview } from '../../hooks/useReview';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import type { RootStackParamList } from '../navigation/routes';
import { CallReview } from './CallReview';
import { ReviewToolbar } from './ReviewToolbar';

export function ReviewScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'Review'>): ReactElement {
  const review = useReview(route.params);
  // From iOS 26, a drag anywhere on the screen goes back by default, which conflicts with the crosshair.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <Screen hasBottomInset>
      <ReviewToolbar review={review} />
      {review.calls.length > 0 ? (
        <CallReview review={review} />
      ) : (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <EmptyState icon={CircleCheck} title="No misses" message="Every call here was right.">
            <Button label="Show all calls" onPress={() => review.setShowsMissesOnly(false)} />
          </EmptyState>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
