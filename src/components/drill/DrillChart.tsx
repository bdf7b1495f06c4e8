import type { ReactElement } from 'react';
import type { Drill } from '../../hooks/useDrill';
import { useAppState } from '../../hooks/useRuntime';
import { CandleChart } from '../chart/CandleChart';

export function DrillChart({ drill }: { drill: Drill }): ReactElement {
  const contextLength = useAppState((state) => state.settings.contextLen);
  return (
    <CandleChart series={drill.series} contextLength={contextLength} slotCandle={drill.candle} />
  );
}
