import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';

// These icons are bordered views. As SVGs, they took most of the time to render the call log.

const STROKE_WIDTH = 2;

export function ResultIcon({ isCorrect }: { isCorrect: boolean }): ReactElement {
  const styles = useStyles();
  return isCorrect ? (
    <View style={[styles.circle, styles.correctCircle]}>
      <View style={styles.check} />
    </View>
  ) : (
    <View style={[styles.circle, styles.wrongCircle]}>
      <View style={[styles.crossStroke, styles.descendingStroke]} />
      <View style={[styles.crossStroke, styles.ascendingStroke]} />
    </View>
  );
}

export function ChevronIcon(): ReactElement {
  return <View style={useStyles().chevron} />;
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: 21,
    height: 21,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10.5,
    borderWidth: STROKE_WIDTH,
  },
  correctCircle: { borderColor: colors.bull },
  wrongCircle: { borderColor: colors.bear },
  check: {
    width: 9,
    height: 5,
    borderLeftWidth: STROKE_WIDTH,
    borderBottomWidth: STROKE_WIDTH,
    borderColor: colors.bull,
    transform: [{ translateY: -1 }, { rotate: '-45deg' }],
  },
  crossStroke: {
    position: 'absolute',
    width: 10,
    height: STROKE_WIDTH,
    borderRadius: 1,
    backgroundColor: colors.bear,
  },
  descendingStroke: { transform: [{ rotate: '45deg' }] },
  ascendingStroke: { transform: [{ rotate: '-45deg' }] },
  chevron: {
    width: 7,
    height: 7,
    marginLeft: 3,
    marginRight: 6,
    borderTopWidth: 1.5,
    borderRightWidth: 1.5,
    borderColor: colors.textMuted,
    transform: [{ rotate: '45deg' }],
  },
}));
