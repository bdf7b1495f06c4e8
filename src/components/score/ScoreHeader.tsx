import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SOURCE_FILTERS, type Score, type SourceFilter } from '../../hooks/useScore';
import { MINIMUM_TOUCH_SIZE, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { SegmentedPicker } from '../common/SegmentedPicker';
import { ExportButton } from './ExportButton';
import { ResetButton } from './ResetButton';

// A segment has a fixed height and does not truncate its label.
const MAXIMUM_SEGMENT_LENGTH = 16;
const MAXIMUM_TITLE_FONT_SCALE = 1.4;

interface ScoreHeaderProps {
  score: Score;
  sourceFilter: SourceFilter;
  onFilterChange: (sourceFilter: SourceFilter) => void;
}

function truncateText(text: string, maximumLength: number): string {
  const characters = [...text];
  return characters.length > maximumLength
    ? `${characters.slice(0, maximumLength - 1).join('')}…`
    : text;
}

export function ScoreHeader({
  score,
  sourceFilter,
  onFilterChange,
}: ScoreHeaderProps): ReactElement {
  const { fontScale, hasLargeText } = useLayout();
  const hasCalls = score.status === 'ready' || score.status === 'emptyFilter';
  const allSourcesLabel = hasLargeText ? 'All' : 'All markets';
  const sourceLabel = truncateText(
    score.currentSource.shortName,
    Math.round(MAXIMUM_SEGMENT_LENGTH / Math.max(1, fontScale)),
  );
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAXIMUM_TITLE_FONT_SCALE}
          style={styles.title}
        >
          Score
        </AppText>
        {score.status === 'ready' && <ResetButton score={score} />}
        {hasCalls && <ExportButton />}
      </View>
      {hasCalls && (
        <SegmentedPicker
          label="Markets in the score"
          values={SOURCE_FILTERS}
          selectedValue={sourceFilter}
          formatValue={(value) => (value === 'all' ? allSourcesLabel : sourceLabel)}
          onChange={onFilterChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  titleRow: { minHeight: MINIMUM_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
