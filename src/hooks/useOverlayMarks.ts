import { useMemo } from 'react';
import type { Candle, CandleOpen } from '../utils/candle';
import type { OverlayMark } from '../utils/chart/overlayMark';
import { selectOverlayMarks } from '../utils/chart/selectOverlayMarks';
import { findSweptSwing } from '../utils/priceAction/detectLiquidity';
import { getCachedFeatures } from '../utils/priceAction/detectPriceActionFeatures';
import type { OverlayKind } from '../utils/settings';
import { useAppState } from './useRuntime';

const NO_KINDS: OverlayKind[] = [];

/** Returns the marks that the settings show in the current phase. */
export function useOverlayMarks(
  closedCandles: readonly Candle[],
  slotCandle: CandleOpen | Candle,
): OverlayMark[] {
  const isRevealed = 'c' in slotCandle;
  const kinds = useAppState(({ settings: { overlayMode, overlayKinds } }) =>
    overlayMode === 'always' || (overlayMode === 'afterCall' && isRevealed)
      ? overlayKinds
      : NO_KINDS,
  );
  const sweptSwing = isRevealed
    ? findSweptSwing(getCachedFeatures(closedCandles), slotCandle)
    : undefined;
  const { t, o } = slotCandle;
  return useMemo(
    () => selectOverlayMarks(closedCandles, { t, o }, kinds, sweptSwing),
    [closedCandles, t, o, kinds, sweptSwing],
  );
}
