import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { getElement } from '../../utils/arrays';
import { FONT_FAMILIES, MINIMUM_TOUCH_SIZE, RADII } from '../../utils/theme';

// The library reads this prop, but its type declarations omit it.
declare module '@react-native-segmented-control/segmented-control' {
  interface SegmentedControlProps {
    testIDS?: string[];
  }
}

const FONT_SIZE = 14;
// The largest scale at which "System" fits a third of the narrowest card.
const MAXIMUM_FONT_SCALE = 1.4;

/** The library ignores the system text size on iOS, and applies it without a limit elsewhere. */
function computeFontSize(fontScale: number): number {
  const displayedSize = FONT_SIZE * Math.min(fontScale, MAXIMUM_FONT_SCALE);
  return Platform.OS === 'ios' ? displayedSize : displayedSize / fontScale;
}

interface SegmentedPickerProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedPicker<Value>({
  label,
  values,
  selectedValue,
  formatValue,
  onChange,
}: SegmentedPickerProps<Value>): ReactElement {
  const { scheme, colors } = useTheme();
  const segmentLabels = values.map(formatValue);
  const fontSize = computeFontSize(useWindowDimensions().fontScale);
  const font = { fontFamily: FONT_FAMILIES.semibold, fontSize, fontWeight: 'normal' } as const;
  return (
    <SegmentedControl
      accessibilityLabel={label}
      values={segmentLabels}
      // On Android, the library uses each segment's test ID as its accessibility label.
      testIDS={segmentLabels}
      selectedIndex={values.indexOf(selectedValue)}
      onChange={({ nativeEvent }) => onChange(getElement(values, nativeEvent.selectedSegmentIndex))}
      appearance={scheme}
      backgroundColor={colors.raised}
      tintColor={colors.selectedSegment}
      fontStyle={{ ...font, color: colors.textMuted }}
      activeFontStyle={{ ...font, color: colors.text }}
      tabStyle={styles.segment}
      sliderStyle={styles.slider}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: { height: MINIMUM_TOUCH_SIZE, borderRadius: RADII.control },
  segment: { height: MINIMUM_TOUCH_SIZE },
  slider: { borderRadius: RADII.chip, borderWidth: 0, elevation: 0, shadowOpacity: 0 },
});
