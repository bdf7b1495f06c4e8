import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Drill: undefined;
  Score: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Imports: undefined;
  Review: { callId: string; sourceId?: string | null; showsMissesOnly?: boolean };
  Credits: undefined;
  Privacy: undefined;
};

// React Navigation reads this global interface to type useNavigation.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
