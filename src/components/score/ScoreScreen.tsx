import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useScore, type SourceFilter } from '../../hooks/useScore';
import { SPACING } from '../../utils/theme';
import { Screen } from '../common/Screen';
import { SplitPanes } from '../common/SplitPanes';
import { AccuracyCard } from './AccuracyCard';
import { MatrixCard } from './MatrixCard';
import { ScoreDetails } from './ScoreDetails';
import { ScoreHeader } from './ScoreHeader';
import { ScorePlaceholder } from './ScorePlaceholder';
import type { ScoreSection } from './SectionTabs';

export function ScoreScreen(): ReactElement {
  const [sourceFilter, setSourceFilter] = useState<SourceFilter>('all');
  const [section, setSection] = useState<ScoreSection>('recent');
  const score = useScore(sourceFilter);
  const isLoading = score.status === 'loading';
  const isSplit = useLayout().kind === 'split';

  const header = (
    <ScoreHeader score={score} sourceFilter={sourceFilter} onFilterChange={setSourceFilter} />
  );
  const cards = (
    <View style={styles.cards}>
      <AccuracyCard calls={score.calls} stats={score.stats} isLoading={isLoading} />
      <MatrixCard matrix={score.stats.matrix} isLoading={isLoading} />
    </View>
  );
  const details =
    score.status === 'ready' ? (
      <ScoreDetails score={score} section={section} onSectionChange={setSection}>
        {!isSplit && cards}
      </ScoreDetails>
    ) : (
      <ScorePlaceholder status={score.status} sourceName={score.currentSource.shortName} />
    );

  if (!isSplit) {
    return (
      <Screen>
        {header}
        {details}
      </Screen>
    );
  }
  const summaryPane = (
    <ScrollView>
      {header}
      <View style={styles.summary}>{cards}</View>
    </ScrollView>
  );
  return (
    <Screen>
      <SplitPanes left={summaryPane} right={details} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
  summary: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
