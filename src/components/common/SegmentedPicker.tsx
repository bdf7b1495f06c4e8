import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { getElement } from '../../utils/arrays';
import { FONT_FAMILIES, MINIMUM_TOUCH_SIZE, RADII } from '../../utils/theme';

// The library reads this prop, but its type declarations omit it.
declare module '@react-native-segmented-control/segmented-control' {
  interface SegmentedControlProps {
    testIDS?: string[];
  }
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
  const font = { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, fontWeight: 'normal' } as const;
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
      sliderStyle={styles.slider}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: { height: MINIMUM_TOUCH_SIZE, borderRadius: RADII.control },
  slider: { borderRadius: RADII.chip, borderWidth: 0, elevation: 0, shadowOpacity: 0 },
});
