import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import type { Score } from '../../hooks/useScore';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

interface ScorePlaceholderProps {
  status: Exclude<Score['status'], 'ready'>;
  sourceName: string;
}

/** Replaces the call log while there are no calls to list. */
export function ScorePlaceholder({ status, sourceName }: ScorePlaceholderProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();

  if (status === 'loading') {
    return (
      <View style={styles.loading}>
        <ActivityIndicator size="large" color={colors.accent} />
        <AppText color="textMuted">Loading your calls…</AppText>
      </View>
    );
  }
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState
        icon={Target}
        title={status === 'empty' ? 'No calls yet' : 'No calls on this market'}
        message={
          status === 'empty'
            ? 'Call a few candles to see your accuracy, your streaks and the misses worth a second look.'
            : `Make a call on ${sourceName}, or choose All markets to see the rest of your score.`
        }
      >
        <Button
          label="Make a call"
          onPress={() => navigation.navigate('Tabs', { screen: 'Drill' })}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  content: { flexGrow: 1 },
});
