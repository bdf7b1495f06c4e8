import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { updateSettings } from '../../services/settings';
import { THRESHOLDS } from '../../utils/grading';
import { APPEARANCES, CONTEXT_LENGTHS, type Settings } from '../../utils/settings';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeading } from '../common/SectionHeading';
import { SegmentedPicker } from '../common/SegmentedPicker';
import { SwitchRow } from '../common/SwitchRow';

const APPEARANCE_LABELS: Record<Settings['appearance'], string> = {
  light: 'Light',
  dark: 'Dark',
  system: 'System',
};

function GradingCard(): ReactElement {
  const runtime = useRuntime();
  const threshold = useAppState((state) => state.settings.threshold);
  return (
    <Card>
      <AppText>Threshold</AppText>
      <SegmentedPicker
        label="Threshold"
        values={THRESHOLDS}
        selectedValue={threshold}
        formatValue={(value) => `${value}×`}
        onChange={(value) => updateSettings(runtime, { threshold: value })}
      />
      <AppText variant="secondary" color="textMuted">
        One side must run at least {threshold}× the other to count.
      </AppText>
    </Card>
  );
}

function ChartCard(): ReactElement {
  const runtime = useRuntime();
  const contextLength = useAppState((state) => state.settings.contextLen);
  const showDates = useAppState((state) => state.settings.showDates);
  return (
    <Card style={styles.chartCard}>
      <AppText>Candles of context</AppText>
      <SegmentedPicker
        label="Candles of context"
        values={CONTEXT_LENGTHS}
        selectedValue={contextLength}
        formatValue={String}
        onChange={(value) => updateSettings(runtime, { contextLen: value })}
      />
      <SwitchRow
        label="Show dates"
        isOn={showDates}
        onChange={(isOn) => updateSettings(runtime, { showDates: isOn })}
      />
    </Card>
  );
}

function AppearanceCard(): ReactElement {
  const runtime = useRuntime();
  const appearance = useAppState((state) => state.settings.appearance);
  return (
    <Card>
      <SegmentedPicker
        label="Appearance"
        values={APPEARANCES}
        selectedValue={appearance}
        formatValue={(value) => APPEARANCE_LABELS[value]}
        onChange={(value) => updateSettings(runtime, { appearance: value })}
      />
    </Card>
  );
}

export function PreferenceSections(): ReactElement {
  return (
    <>
      <SectionHeading title="Grading" />
      <GradingCard />
      <SectionHeading title="Chart" />
      <ChartCard />
      <SectionHeading title="Appearance" />
      <AppearanceCard />
    </>
  );
}

const styles = StyleSheet.create({
  // The switch row's touch area already extends below its label.
  chartCard: { paddingBottom: SPACING.sm },
});
