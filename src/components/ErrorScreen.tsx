import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from './common/Button';
import { EmptyState } from './common/EmptyState';
import { Screen } from './common/Screen';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactElement {
  return (
    <Screen hasBottomInset>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon={TriangleAlert} title={title} message={message}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
