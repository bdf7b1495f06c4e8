import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';

export function ScoreScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">Score</AppText>
    </Screen>
  );
}
