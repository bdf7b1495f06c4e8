import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../hooks/useAppearance';
import { useOwnershipWatcher } from '../hooks/useOwnershipWatcher';
import { usePendingWriteRetry } from '../hooks/usePendingWriteRetry';
import { useAppState } from '../hooks/useRuntime';
import { ColorSchemeContext } from '../hooks/useTheme';
import { ConfirmationSheet } from './common/ConfirmationSheet';
import { ToastHost } from './common/ToastHost';
import { MarketSheet } from './markets/MarketSheet';
import { RootNavigator } from './navigation/RootNavigator';
import { NAVIGATION_THEMES } from './navigation/navigationThemes';
import { OverlaySheet } from './overlays/OverlaySheet';
import { PaywallSheet } from './paywall/PaywallSheet';

/** Hides its children from the screen reader while a sheet covers them. */
function SheetUnderlay({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useAppState((state) => state.openSheet !== null);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.underlay}>
      {children}
    </View>
  );
}

/** Stacks the screens, the sheets and the toast, in that order. */
export function AppShell(): ReactElement {
  const scheme = useAppearance();
  usePendingWriteRetry();
  useOwnershipWatcher();
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationContainer theme={NAVIGATION_THEMES[scheme]} documentTitle={{ enabled: false }}>
        <SheetUnderlay>
          <RootNavigator />
        </SheetUnderlay>
        <MarketSheet />
        <OverlaySheet />
        <PaywallSheet />
        <ConfirmationSheet />
      </NavigationContainer>
      <ToastHost />
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  underlay: { flex: 1 },
});
