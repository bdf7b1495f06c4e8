import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useLayout } from '../../hooks/useLayout';
import type { Score } from '../../hooks/useScore';
import type { Call } from '../../utils/call';
import { listMisses } from '../../utils/callFilter';
import { SPACING } from '../../utils/theme';
import { CallRow } from '../common/CallRow';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { GroupedRow } from '../common/GroupedRow';
import { Breakdown } from './Breakdown';
import { SectionTabs, type ScoreSection } from './SectionTabs';

const LOG_CALL_COUNT = 50;
// Half of FlashList's default, so that opening the tab renders fewer rows that are off screen.
const DRAW_DISTANCE = 125;

// By default FlashList keeps its first visible row in place, which would scroll past new calls.
const SCROLL_ANCHORING = { disabled: true };

interface ScoreDetailsProps {
  score: Score;
  section: ScoreSection;
  onSectionChange: (section: ScoreSection) => void;
  /** Scrolls with the list, above the section tabs. */
  children: ReactNode;
}

/** Returns the rows of the log in `section`, newest first. */
function listLoggedCalls(calls: readonly Call[], section: ScoreSection): Call[] {
  if (section === 'breakdown') return [];
  return (section === 'misses' ? listMisses(calls) : calls).slice(-LOG_CALL_COUNT).reverse();
}

function NoMissesCard(): ReactElement {
  return (
    <Card style={styles.emptyCard}>
      <EmptyState
        icon={CircleCheck}
        title="No misses"
        message="Wrong calls will collect here, so you can reopen their charts."
      />
    </Card>
  );
}

/** The call log or the breakdown, below the tabs that choose between them. */
export function ScoreDetails({
  score: { calls, stats, sourceId },
  section,
  onSectionChange,
  children,
}: ScoreDetailsProps): ReactElement {
  const navigation = useNavigation();
  const nowMs = useCurrentMinute();
  const isSplit = useLayout().kind === 'split';
  const loggedCalls = useMemo(() => listLoggedCalls(calls, section), [calls, section]);
  const showsMissesOnly = section === 'misses';
  const openReview = useCallback(
    (call: Call) => navigation.navigate('Review', { callId: call.id, sourceId, showsMissesOnly }),
    [navigation, sourceId, showsMissesOnly],
  );
  const tabs = <SectionTabs selectedSection={section} onChange={onSectionChange} />;

  return (
    <>
      {isSplit && <View style={styles.fixedTabs}>{tabs}</View>}
      <FlashList
        // Below fixed tabs, each section starts at its top.
        key={isSplit ? section : undefined}
        data={loggedCalls}
        keyExtractor={(call) => call.id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === loggedCalls.length - 1}>
            <CallRow call={item} nowMs={nowMs} onPress={openReview} />
          </GroupedRow>
        )}
        ListHeaderComponent={
          <>
            {children}
            {!isSplit && tabs}
          </>
        }
        ListEmptyComponent={
          showsMissesOnly ? <NoMissesCard /> : <Breakdown groups={stats.groups} />
        }
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fixedTabs: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  emptyCard: { padding: 0 },
});
