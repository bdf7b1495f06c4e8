import * as fc from 'fast-check';
import { TIMEFRAMES } from '../candle';
import { PRESET_KEYS } from './instruments';
import { drawRandomProfile, getPresetProfile } from './profiles';
import { createRandomSource } from './randomSource';

test('every parameter of the random market is within the range of the presets', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...TIMEFRAMES),
      fc.stringMatching(/^[0-9a-f]{32}$/),
      (timeframe, seed) => {
        const { parameters } = drawRandomProfile(timeframe, createRandomSource(seed));
        for (const [name, value] of Object.entries(parameters)) {
          const presetValues = PRESET_KEYS.map(
            (presetKey) => getPresetProfile(presetKey, timeframe).parameters[name],
          );
          expect(value).toBeGreaterThanOrEqual(Math.min(...presetValues) - 1e-9);
          expect(value).toBeLessThanOrEqual(Math.max(...presetValues) + 1e-9);
        }
      },
    ),
  );
});

test('random markets range from calm to volatile', () => {
  const volatilities = Array.from(
    { length: 50 },
    (_, index) => drawRandomProfile('D', createRandomSource(String(index))).parameters.volatility,
  );
  expect(Math.max(...volatilities) / Math.min(...volatilities)).toBeGreaterThan(2);
});
