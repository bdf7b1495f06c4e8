import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import type { Call } from '../../utils/call';
import type { Candle } from '../../utils/candle';
import { formatNumber } from '../../utils/numberFormat';
import { SPACING } from '../../utils/theme';
import { Card } from '../common/Card';
import { CandleFigures, PriceFigure } from './PriceFigures';

/** The figures of RevealCard in one narrow column, for the folded layout. */
export function RevealColumn({ call, candle }: { call: Call; candle: Candle }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.column}>
      <Card style={styles.card}>
        <PriceFigure
          label="Run up"
          price={formatNumber(call.runUp, call.priceDecimals)}
          color="bull"
        />
        <PriceFigure
          label="Run down"
          price={formatNumber(call.runDown, call.priceDecimals)}
          color="bear"
        />
        <View style={styles.separator} />
        <CandleFigures candle={candle} priceDecimals={call.priceDecimals} />
      </Card>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { flexGrow: 0 },
  card: { gap: 10, paddingLeft: 10, paddingRight: SPACING.xs, paddingVertical: SPACING.md },
  separator: { height: 1, marginRight: 6, backgroundColor: colors.border },
}));
