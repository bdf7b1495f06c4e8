import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';

export function ImportsScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">Your files</AppText>
    </Screen>
  );
}
