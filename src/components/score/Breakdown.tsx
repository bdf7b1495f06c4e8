import Info from 'lucide-react-native/icons/info';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  filterGroupsByOrigin,
  findNotableContexts,
  PRICE_ORIGINS,
  summarizeByContext,
  summarizeByOrigin,
  summarizeBySource,
  summarizeByTimeframe,
  type PriceOrigin,
} from '../../utils/breakdown';
import { describeContexts } from '../../utils/scoreText';
import type { CallGroup } from '../../utils/stats';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SegmentedPicker } from '../common/SegmentedPicker';
import { BreakdownRow } from './BreakdownRow';
import { InsightNote } from './InsightNote';

type OriginFilter = PriceOrigin | 'both';

const ORIGIN_FILTERS: readonly OriginFilter[] = ['both', ...PRICE_ORIGINS];
const ORIGIN_FILTER_LABELS: Record<OriginFilter, string> = {
  both: 'Both',
  real: 'Real',
  simulated: 'Simulated',
};

function BreakdownCard({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

/** Accuracy against chance by price origin, market, timeframe and context. */
export const Breakdown = memo(function Breakdown({
  groups,
}: {
  groups: CallGroup[];
}): ReactElement {
  const [originFilter, setOriginFilter] = useState<OriginFilter>('both');
  const origins = summarizeByOrigin(groups);
  const hasBothOrigins = origins.every(({ callCount }) => callCount > 0);
  const filteredGroups =
    hasBothOrigins && originFilter !== 'both' ? filterGroupsByOrigin(groups, originFilter) : groups;
  const contexts = summarizeByContext(filteredGroups);
  const { strength, weakness } = findNotableContexts(contexts);

  return (
    <View style={styles.breakdown}>
      <BreakdownCard title="Real vs. simulated">
        {origins.map((entry) => (
          <BreakdownRow key={entry.key} entry={entry} showsVerdict />
        ))}
        <InsightNote
          icon={Info}
          text="Simulated markets contain no ICT logic. Test your read of liquidity and gaps on real history or your own files."
        />
      </BreakdownCard>
      {hasBothOrigins && (
        <SegmentedPicker
          label="Prices in the breakdown"
          values={ORIGIN_FILTERS}
          selectedValue={originFilter}
          formatValue={(value) => ORIGIN_FILTER_LABELS[value]}
          onChange={setOriginFilter}
        />
      )}
      <BreakdownCard title="By market">
        {summarizeBySource(filteredGroups).map((entry) => (
          <BreakdownRow key={entry.key} entry={entry} />
        ))}
      </BreakdownCard>
      <BreakdownCard title="By timeframe">
        {summarizeByTimeframe(filteredGroups).map((entry) => (
          <BreakdownRow key={entry.key} entry={entry} />
        ))}
      </BreakdownCard>
      <BreakdownCard title="By context">
        <InsightNote
          text={describeContexts(contexts)}
          isHighlighted={(strength ?? weakness) !== undefined}
        />
        {contexts.map((entry) => (
          <BreakdownRow key={entry.key} entry={entry} showsVerdict />
        ))}
      </BreakdownCard>
    </View>
  );
});

const styles = StyleSheet.create({
  breakdown: { gap: SPACING.sm },
  card: { gap: SPACING.lg },
});
