import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">Settings</AppText>
    </Screen>
  );
}
