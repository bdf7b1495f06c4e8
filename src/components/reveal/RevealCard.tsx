import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { Call } from '../../utils/call';
import type { Candle } from '../../utils/candle';
import { SPACING } from '../../utils/theme';
import { Card } from '../common/Card';
import { CandleFigures } from './PriceFigures';
import { RevealHeadline } from './RevealHeadline';
import { RunBar } from './RunBar';

interface RevealCardProps {
  call: Call;
  /** Undefined if the candle is no longer stored. */
  candle: Candle | undefined;
  /** The factual line, from describeCandleFact. */
  fact?: string;
}

export function RevealCard({ call, candle, fact }: RevealCardProps): ReactElement {
  const { isShort } = useLayout();
  return (
    <Card style={[styles.card, isShort && styles.shortCard]}>
      <RevealHeadline call={call} fact={fact} />
      <RunBar call={call} />
      {candle && (
        <View style={styles.figures}>
          <CandleFigures candle={candle} priceDecimals={call.priceDecimals} isInRow />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  shortCard: { gap: SPACING.xs, paddingHorizontal: 10, paddingVertical: SPACING.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
