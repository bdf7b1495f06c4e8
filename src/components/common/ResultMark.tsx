import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface ResultMarkProps {
  isCorrect: boolean;
  color: string;
  /** The length of the longest stroke, in points. */
  size: number;
}

const STROKE_FRACTION = 1 / 6;

/** A check or a cross for a parent that centers it. Views mount several times faster than an SVG. */
export function ResultMark({ isCorrect, color, size }: ResultMarkProps): ReactElement {
  const strokeWidth = size * STROKE_FRACTION;
  if (isCorrect) {
    return (
      <View
        style={{
          width: size,
          height: 0.55 * size,
          borderLeftWidth: strokeWidth,
          borderBottomWidth: strokeWidth,
          borderColor: color,
          transform: [{ translateY: -size / 8 }, { rotate: '-45deg' }],
        }}
      />
    );
  }
  const stroke = {
    width: size,
    height: strokeWidth,
    borderRadius: strokeWidth / 2,
    backgroundColor: color,
  };
  return (
    <>
      <View style={[stroke, styles.descendingStroke]} />
      <View style={[stroke, styles.ascendingStroke]} />
    </>
  );
}

const styles = StyleSheet.create({
  descendingStroke: { position: 'absolute', transform: [{ rotate: '45deg' }] },
  ascendingStroke: { position: 'absolute', transform: [{ rotate: '-45deg' }] },
});
