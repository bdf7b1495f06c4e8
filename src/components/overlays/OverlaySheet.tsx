import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { updateSettings } from '../../services/settings';
import {
  OVERLAY_KINDS,
  OVERLAY_MODES,
  type OverlayKind,
  type OverlayMode,
} from '../../utils/settings';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { GroupedRow } from '../common/GroupedRow';
import { SegmentedPicker } from '../common/SegmentedPicker';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { OverlaySample } from './OverlaySample';

const MODE_TEXTS: Record<OverlayMode, { label: string; description: string }> = {
  off: { label: 'Off', description: 'The chart shows candles only.' },
  afterCall: {
    label: 'After the call',
    description: 'Read the bare chart, then see what was there.',
  },
  always: { label: 'Always', description: 'Marks never use the hidden candle’s move.' },
};

const KIND_TEXTS: Record<OverlayKind, { label: string; description: string }> = {
  fairValueGaps: {
    label: 'Fair value gaps',
    description: 'An unfilled gap (FVG) between the wicks on either side of a candle.',
  },
  liquidity: {
    label: 'Liquidity and sweeps',
    description: 'Untaken swing highs (BSL) and lows (SSL), and a wick that swept one.',
  },
  displacement: {
    label: 'Displacement',
    description: 'A candle with a body at least 1.5× the recent average range.',
  },
  orderBlocks: {
    label: 'Order blocks',
    description: 'The last opposite candle before a displacement broke a swing.',
  },
  premiumDiscount: {
    label: 'Premium and discount',
    description: 'The upper and lower parts of the latest swing range.',
  },
  periodLevels: {
    label: 'Previous day and week',
    description: 'Their highs (PDH, PWH) and lows (PDL, PWL), and this week’s open.',
  },
};

function OverlayOptions(): ReactElement {
  const runtime = useRuntime();
  const { hasLargeText } = useLayout();
  const mode = useAppState((state) => state.settings.overlayMode);
  const enabledKinds = useAppState((state) => state.settings.overlayKinds);

  function setKindEnabled(changedKind: OverlayKind, isEnabled: boolean): void {
    const overlayKinds = OVERLAY_KINDS.filter((kind) =>
      kind === changedKind ? isEnabled : enabledKinds.includes(kind),
    );
    updateSettings(runtime, { overlayKinds });
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <SegmentedPicker
        label="Show overlays"
        values={OVERLAY_MODES}
        selectedValue={mode}
        formatValue={(value) =>
          hasLargeText && value === 'afterCall' ? 'After' : MODE_TEXTS[value].label
        }
        onChange={(overlayMode) => updateSettings(runtime, { overlayMode })}
      />
      <AppText variant="secondary" color="textMuted" style={styles.note}>
        {MODE_TEXTS[mode].description}
      </AppText>
      {OVERLAY_KINDS.map((kind, index) => (
        <GroupedRow key={kind} isFirst={index === 0} isLast={index === OVERLAY_KINDS.length - 1}>
          <View style={styles.row}>
            <SwitchRow
              {...KIND_TEXTS[kind]}
              leading={!hasLargeText && <OverlaySample kind={kind} />}
              isOn={enabledKinds.includes(kind)}
              onChange={(isOn) => setKindEnabled(kind, isOn)}
            />
          </View>
        </GroupedRow>
      ))}
      <AppText variant="secondary" color="textMuted" style={styles.note}>
        Overlays describe what price has done. They don’t predict it. Simulated markets contain no
        ICT logic, so these patterns appear in them by chance.
      </AppText>
    </ScrollView>
  );
}

export function OverlaySheet(): ReactElement {
  return (
    <Sheet name="overlays" header="Overlays">
      <OverlayOptions />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  note: { paddingTop: SPACING.sm, paddingBottom: SPACING.md, paddingHorizontal: SPACING.xs },
});
