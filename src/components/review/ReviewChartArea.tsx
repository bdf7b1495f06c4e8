import type { LucideIcon } from 'lucide-react-native';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { REVIEWABLE_CALL_COUNT } from '../../services/cleanup';
import type { MissingChartReason, ReviewChart } from '../../services/reviewChart';
import type { Call } from '../../utils/call';
import { getSourceKind } from '../../utils/sources';
import { CandleChart } from '../chart/CandleChart';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

const MISSING_CHART_NOTICES: Record<
  MissingChartReason,
  { icon: LucideIcon; title: string; message: string }
> = {
  fileDeleted: {
    icon: FileX,
    title: 'This file was deleted',
    message: 'Its candles were removed with it. The call still counts in your score.',
  },
  setExpired: {
    icon: Hourglass,
    title: 'This chart is no longer kept',
    message: `Simulated charts are kept for your latest ${REVIEWABLE_CALL_COUNT} calls. This call still counts in your score.`,
  },
  unreadable: {
    icon: TriangleAlert,
    title: 'Couldn’t load this chart',
    message: 'Its candles couldn’t be read.',
  },
};

interface ReviewChartAreaProps {
  call: Call;
  chart: ReviewChart;
  onRetry: () => void;
}

/** The chart as it was at `call`, or the reason that it is missing. */
export function ReviewChartArea({ call, chart, onRetry }: ReviewChartAreaProps): ReactElement {
  if (chart.status !== 'loaded') {
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.notice}>
        <EmptyState {...MISSING_CHART_NOTICES[chart.status]}>
          {chart.status === 'unreadable' && (
            <Button variant="secondary" isCompact label="Try again" onPress={onRetry} />
          )}
        </EmptyState>
      </ScrollView>
    );
  }

  const { closedCandles, hiddenCandle } = chart.candleWindow;
  const series = {
    closedCandles,
    timeframe: call.timeframe,
    priceDecimals: call.priceDecimals,
    isSimulated: getSourceKind(call.sourceId) === 'simulated',
  };
  return (
    <CandleChart series={series} contextLength={call.contextLength} slotCandle={hiddenCandle} />
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1 },
});
