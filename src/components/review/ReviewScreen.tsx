import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';

export function ReviewScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">Review</AppText>
    </Screen>
  );
}
