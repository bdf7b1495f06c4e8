import Check from 'lucide-react-native/icons/check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Review } from '../../hooks/useReview';
import { createStylesHook } from '../../hooks/useTheme';
import { MINIMUM_TOUCH_SIZE, RADII, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const MAXIMUM_FONT_SCALE = 1.4;

export function ReviewToolbar({ review }: { review: Review }): ReactElement {
  const styles = useStyles();
  const { showsMissesOnly, setShowsMissesOnly } = review;
  const contentColor = showsMissesOnly ? 'onAccent' : 'text';
  return (
    <View style={styles.toolbar}>
      <BackButton />
      <Touchable
        role="switch"
        aria-label="Misses only"
        aria-checked={showsMissesOnly}
        onPress={() => setShowsMissesOnly(!showsMissesOnly)}
        style={styles.touchArea}
      >
        <View style={[styles.chip, showsMissesOnly && styles.checkedChip]}>
          <Icon glyph={showsMissesOnly ? Check : ListFilter} color={contentColor} size={16} />
          <AppText
            variant="secondaryStrong"
            color={contentColor}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          >
            Misses only
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', paddingRight: SPACING.lg },
  touchArea: { minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.button,
    backgroundColor: colors.raised,
  },
  checkedChip: { backgroundColor: colors.accentFill },
}));
