import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, type ReactElement } from 'react';
import { useActivationGuard } from '../../hooks/useActivationGuard';
import { useLayout } from '../../hooks/useLayout';
import { useRuntime } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import { restartSet, showNextCandle } from '../../services/drill';
import { MINIMUM_TOUCH_SIZE, RADII, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const ACTIONS_BY_PHASE = {
  reveal: { label: 'Next candle', icon: ArrowRight, advance: showNextCandle },
  ended: { label: 'Restart', icon: RotateCcw, advance: restartSet },
};

/** Leaves `phase`. */
export const NextButton = memo(function NextButton({
  phase,
  isVisible,
}: {
  phase: 'reveal' | 'ended';
  isVisible: boolean;
}): ReactElement {
  const styles = useStyles();
  const runtime = useRuntime();
  const { kind, isShort } = useLayout();
  const isGuarding = useActivationGuard(isVisible);
  const { label, icon, advance } = ACTIONS_BY_PHASE[phase];
  return (
    <Touchable
      aria-label={label}
      disabled={isGuarding}
      onPress={() => void advance(runtime)}
      style={[
        styles.button,
        isShort && styles.shortButton,
        kind === 'folded' && styles.stackedButton,
        !isVisible && styles.hidden,
      ]}
    >
      <AppText
        variant={kind === 'folded' ? 'secondaryStrong' : 'label'}
        color="onAccent"
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </AppText>
      <Icon glyph={icon} color="onAccent" size={18} />
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.accentFill,
  },
  hidden: { display: 'none' },
  shortButton: { minHeight: MINIMUM_TOUCH_SIZE },
  stackedButton: { minHeight: 76, flexDirection: 'column-reverse', gap: SPACING.xs },
  label: { textAlign: 'center' },
}));
