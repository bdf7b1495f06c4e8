import { sum } from 'd3-array';
import { getElement } from '../arrays';
import type { Timeframe } from '../candle';
import { INSTRUMENTS, PRESET_KEYS, type Instrument, type PresetKey } from './instruments';
import type { ModelParameters } from './modelParameters';
import fittedProfiles from './profiles.json';
import type { RandomSource } from './randomSource';

/** The part of a profile that `npm run fit:profiles` writes to profiles.json. */
export interface FittedProfile {
  parameters: ModelParameters;
  /** The relative volatility of each bar of the trading week. */
  seasonality: number[];
}

export type SimProfile = Instrument & FittedProfile;

/** A higher exponent lets one or two presets dominate, so that random markets differ more. */
const WEIGHT_EXPONENT = 4;

export function getPresetProfile(presetKey: PresetKey, timeframe: Timeframe): SimProfile {
  return { ...INSTRUMENTS[presetKey], ...fittedProfiles[presetKey][timeframe] };
}

/**
 * Blends the presets' parameters with random weights, on the calendar and tick of a random preset.
 * Independent draws would combine Bitcoin's drift with gold's volatility into a one-way market.
 */
export function drawRandomProfile(timeframe: Timeframe, random: RandomSource): SimProfile {
  const presets = PRESET_KEYS.map((presetKey) => getPresetProfile(presetKey, timeframe));
  const basePreset = getElement(presets, Math.floor(random.drawUniform() * presets.length));
  const weights = presets.map(() => (1 - random.drawUniform()) ** WEIGHT_EXPONENT);
  const totalWeight = sum(weights);

  const parameters = { ...basePreset.parameters };
  for (const name of Object.keys(parameters) as (keyof ModelParameters)[]) {
    parameters[name] =
      sum(presets, (preset, index) => preset.parameters[name] * getElement(weights, index)) /
      totalWeight;
  }
  return { ...basePreset, parameters };
}
