import type { LucideIcon } from 'lucide-react-native';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { makeCall } from '../../services/makeCall';
import { GUESS_LABELS } from '../../utils/callText';
import { DIRECTIONS, type Direction } from '../../utils/grading';
import { applyOpacity, RADII, SPACING, TINT_OPACITY } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const GUESS_ICONS: Record<Direction, LucideIcon> = {
  bull: TrendingUp,
  flat: MoveHorizontal,
  bear: TrendingDown,
};

// The largest scale at which "bearish" fits the narrowest button.
const MAXIMUM_FONT_SCALE = 1.6;

interface CallButtonsProps {
  isStacked: boolean;
  isDisabled: boolean;
}

export const CallButtons = memo(function CallButtons({
  isStacked,
  isDisabled,
}: CallButtonsProps): ReactElement {
  const runtime = useRuntime();
  const { scheme, colors } = useTheme();
  const { isShort, isNarrow } = useLayout();

  return (
    <View style={isStacked ? styles.column : styles.row}>
      {DIRECTIONS.map((guess) => (
        <Touchable
          key={guess}
          aria-label={GUESS_LABELS[guess]}
          disabled={isDisabled}
          onPress={() => makeCall(runtime, guess)}
          style={[
            styles.button,
            isStacked
              ? [styles.stackedButton, { maxHeight: isShort ? 88 : 104 }]
              : { minHeight: isShort ? 84 : 104 },
            {
              backgroundColor: applyOpacity(colors[guess], TINT_OPACITY[scheme]),
              borderColor: applyOpacity(colors[guess], 0.4),
            },
          ]}
        >
          <Icon glyph={GUESS_ICONS[guess]} color={guess} size={26} />
          <AppText
            variant="secondaryStrong"
            color={guess}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            style={[styles.label, isNarrow && !isStacked && styles.twoLineLabel]}
          >
            {GUESS_LABELS[guess]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, justifyContent: 'flex-end', gap: SPACING.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  stackedButton: { paddingHorizontal: SPACING.sm },
  label: { textAlign: 'center' },
  // Reserves the second line on Flat too, so that the three icons align.
  twoLineLabel: { minHeight: 36, paddingHorizontal: SPACING.sm },
});
