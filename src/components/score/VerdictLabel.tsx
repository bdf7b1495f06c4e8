import type { ReactElement } from 'react';
import type { Significance } from '../../utils/chance';
import { VERDICT_LABELS } from '../../utils/scoreText';
import type { ColorName } from '../../utils/theme';
import { AppText } from '../common/AppText';

const VERDICT_COLORS: Record<Significance, ColorName> = {
  insufficientSample: 'text',
  notSignificant: 'text',
  aboveChance: 'bull',
  belowChance: 'bear',
};

export function VerdictLabel({ significance }: { significance: Significance }): ReactElement {
  return (
    <AppText variant="secondaryStrong" color={VERDICT_COLORS[significance]}>
      {VERDICT_LABELS[significance]}
    </AppText>
  );
}
