import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { ResultMark } from './ResultMark';

// These icons are bordered views, because SVGs would dominate the render time of the call log.

export function ResultIcon({ isCorrect }: { isCorrect: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isCorrect ? colors.bull : colors.bear;
  return (
    <View style={[styles.circle, { borderColor: color }]}>
      <ResultMark isCorrect={isCorrect} color={color} size={10} />
    </View>
  );
}

export function ChevronIcon(): ReactElement {
  return <View style={useStyles().chevron} />;
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 2,
  },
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
