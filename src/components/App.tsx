import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useSystemColorScheme } from '../hooks/useAppearance';
import { useLaunch } from '../hooks/useLaunch';
import { RuntimeContext } from '../hooks/useRuntime';
import { ColorSchemeContext } from '../hooks/useTheme';
import type { Services } from '../services/services';
import { AppShell } from './AppShell';
import { ErrorBoundary } from './ErrorBoundary';
import { ErrorScreen } from './ErrorScreen';

function Launcher({ services }: { services: Services }): ReactElement | null {
  const { launch, retryLaunch } = useLaunch(services);
  if (launch.status === 'loading') return null;
  if (launch.status === 'failed') {
    return (
      <ErrorScreen
        title="Couldn’t open your saved data"
        message="Nothing has been changed. If trying again doesn’t help, free up some space and restart your device."
        onRetry={retryLaunch}
      />
    );
  }
  return (
    <RuntimeContext value={launch.runtime}>
      <ErrorBoundary>
        <AppShell />
      </ErrorBoundary>
    </RuntimeContext>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  // The error screens follow the system scheme, because the settings may be unavailable.
  const systemScheme = useSystemColorScheme();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ColorSchemeContext value={systemScheme}>
          <Launcher services={services} />
        </ColorSchemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
