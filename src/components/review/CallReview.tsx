import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { Review } from '../../hooks/useReview';
import { useReviewedCall } from '../../hooks/useReviewedCall';
import { getElement } from '../../utils/arrays';
import { describeCandleFact } from '../../utils/priceAction/candleFact';
import { SPACING } from '../../utils/theme';
import { SplitPanes } from '../common/SplitPanes';
import { RevealCard } from '../reveal/RevealCard';
import { CallHeading } from './CallHeading';
import { CallStepper } from './CallStepper';
import { NearbyCalls } from './NearbyCalls';
import { ReviewChartArea } from './ReviewChartArea';

const MAXIMUM_CARD_WINDOW_FRACTION = 0.35;
const MINIMUM_LOG_WINDOW_HEIGHT = 500;

/** The chart and result of the selected call. `review.calls` must not be empty. */
export function CallReview({ review }: { review: Review }): ReactElement {
  const { kind, height, isShort } = useLayout();
  const { call, chart, retryRead } = useReviewedCall(
    getElement(review.calls, review.selectedIndex),
  );
  const candleWindow = chart?.status === 'loaded' ? chart.candleWindow : undefined;
  const fact =
    candleWindow && describeCandleFact(candleWindow.closedCandles, candleWindow.hiddenCandle);
  const isSplit = kind === 'split';
  const isLandscapePhone = isSplit && height < MINIMUM_LOG_WINDOW_HEIGHT;

  const chartPane = (
    <View style={[styles.chartPane, isSplit && styles.leftPane]}>
      <CallHeading call={call} />
      {chart && <ReviewChartArea call={call} chart={chart} onRetry={retryRead} />}
    </View>
  );
  const resultPane = (
    <View
      style={[styles.resultPane, isShort && styles.shortResultPane, isSplit && styles.rightPane]}
    >
      {isSplit && !isLandscapePhone && <NearbyCalls review={review} />}
      <ScrollView
        alwaysBounceVertical={false}
        style={[
          !isLandscapePhone && styles.fittedCard,
          !isSplit && { maxHeight: height * MAXIMUM_CARD_WINDOW_FRACTION },
        ]}
        contentContainerStyle={[styles.cardContent, !isShort && styles.tallCardContent]}
      >
        <RevealCard call={call} candle={candleWindow?.hiddenCandle} fact={fact} />
      </ScrollView>
      <CallStepper review={review} />
    </View>
  );

  if (isSplit) return <SplitPanes left={chartPane} right={resultPane} />;
  return (
    <>
      {chartPane}
      {resultPane}
    </>
  );
}

const styles = StyleSheet.create({
  chartPane: { flex: 1 },
  leftPane: { paddingRight: SPACING.md, paddingBottom: SPACING.sm },
  resultPane: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  shortResultPane: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  rightPane: { flex: 1 },
  fittedCard: { flexGrow: 0 },
  cardContent: { flexGrow: 1 },
  tallCardContent: { minHeight: 176 },
});
