import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { MINIMUM_TOUCH_SIZE, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const SCORE_SECTIONS = ['recent', 'misses', 'breakdown'] as const;
export type ScoreSection = (typeof SCORE_SECTIONS)[number];

const SECTION_LABELS: Record<ScoreSection, string> = {
  recent: 'Recent calls',
  misses: 'Misses',
  breakdown: 'Breakdown',
};

interface SectionTabsProps {
  selectedSection: ScoreSection;
  onChange: (section: ScoreSection) => void;
}

export function SectionTabs({ selectedSection, onChange }: SectionTabsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {SCORE_SECTIONS.map((section) => {
        const isSelected = section === selectedSection;
        return (
          <Touchable
            key={section}
            role="tab"
            aria-label={SECTION_LABELS[section]}
            aria-selected={isSelected}
            onPress={() => onChange(section)}
            style={styles.tab}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'text' : 'textMuted'}>
              {SECTION_LABELS[section]}
            </AppText>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  tab: { minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.sm },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 6,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.accent,
  },
}));
