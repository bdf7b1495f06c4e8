import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { openTimeframe } from '../../services/drill';
import { TIMEFRAME_LABELS, TIMEFRAMES } from '../../utils/candle';
import { buildMarketMenu, type MarketMenuItem } from '../../utils/marketMenu';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { GroupedRow } from '../common/GroupedRow';
import { SectionHeading } from '../common/SectionHeading';
import { SegmentedPicker } from '../common/SegmentedPicker';
import { Sheet } from '../common/Sheet';
import { ImportLink } from './ImportLink';
import { SourceRow } from './SourceRow';

function renderMenuItem({ item }: { item: MarketMenuItem }): ReactElement {
  switch (item.type) {
    case 'heading':
      return <SectionHeading title={item.text} />;
    case 'note':
      return (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {item.text}
        </AppText>
      );
    case 'source':
      return (
        <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
          <SourceRow item={item} />
        </GroupedRow>
      );
    case 'importLink':
      return (
        <GroupedRow isFirst={item.isFirst} isLast>
          <ImportLink />
        </GroupedRow>
      );
  }
}

function MarketMenu(): ReactElement {
  const runtime = useRuntime();
  const timeframe = useAppState((state) => state.settings.currentTimeframe);
  const files = useAppState((state) => state.files);
  const sets = useAppState((state) => state.sets);
  return (
    <>
      <View style={styles.timeframes}>
        <SegmentedPicker
          label="Timeframe"
          values={TIMEFRAMES}
          selectedValue={timeframe}
          formatValue={(value) => TIMEFRAME_LABELS[value]}
          onChange={(value) => void openTimeframe(runtime, value)}
        />
      </View>
      <FlashList
        data={buildMarketMenu(timeframe, files, sets)}
        renderItem={renderMenuItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

export function MarketSheet(): ReactElement {
  return (
    <Sheet name="markets" header="Markets" isFullHeight>
      <MarketMenu />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  timeframes: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  note: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
