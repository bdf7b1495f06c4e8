import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, type ReactElement } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { useRuntime } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import { restartSet, showNextCandle } from '../../services/drill';
import { MINIMUM_TOUCH_SIZE, RADII, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const ACTIONS = {
  next: { label: 'Next candle', icon: ArrowRight, advance: showNextCandle },
  restart: { label: 'Restart', icon: RotateCcw, advance: restartSet },
};

interface NextButtonProps {
  action: keyof typeof ACTIONS;
  isStacked: boolean;
  isDisabled: boolean;
}

export const NextButton = memo(function NextButton({
  action,
  isStacked,
  isDisabled,
}: NextButtonProps): ReactElement {
  const styles = useStyles();
  const runtime = useRuntime();
  const { isShort } = useLayout();
  const { label, icon, advance } = ACTIONS[action];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void advance(runtime)}
      style={[styles.button, isShort && styles.shortButton, isStacked && styles.stackedButton]}
    >
      <AppText
        variant={isStacked ? 'secondaryStrong' : 'label'}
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
  shortButton: { minHeight: MINIMUM_TOUCH_SIZE },
  stackedButton: { minHeight: 76, flexDirection: 'column-reverse', gap: SPACING.xs },
  label: { textAlign: 'center' },
}));
