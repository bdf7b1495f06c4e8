import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { FONT_FAMILIES } from '../../utils/theme';
import { Icon } from '../common/Icon';
import { DrillScreen } from '../drill/DrillScreen';
import { ScoreScreen } from '../score/ScoreScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import type { TabParamList } from './routes';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 54;

function createTabOptions(label: string, glyph: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: `${label} tab`,
    tabBarIcon: ({ focused }) => (
      <Icon glyph={glyph} color={focused ? 'accent' : 'textMuted'} size={23} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      <Tabs.Screen
        name="Drill"
        component={DrillScreen}
        options={createTabOptions('Drill', ChartCandlestick)}
      />
      <Tabs.Screen
        name="Score"
        component={ScoreScreen}
        options={createTabOptions('Score', Target)}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', Settings2)}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal', fontSize: 11, lineHeight: 14 },
});
