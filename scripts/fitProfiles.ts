import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { TIMEFRAMES, type Timeframe } from '../src/utils/candle';
import { PRESET_KEYS, type PresetKey } from '../src/utils/simulation/instruments';
import type { FittedProfile } from '../src/utils/simulation/profiles';
import { fitProfile } from './simulation/fitProfile';
import { readRealSeries } from './simulation/marketSeries';

const OUTPUT_PATH = 'src/utils/simulation/profiles.json';
const SIGNIFICANT_DIGIT_COUNT = 3;

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)) : value;
}

async function fitProfiles(directory: string | undefined): Promise<void> {
  if (directory === undefined) throw new Error('Usage: npm run fit:profiles -- DIRECTORY');

  // Reading every file first reports a missing or invalid one before the fit takes its minutes.
  const series = PRESET_KEYS.flatMap((presetKey) =>
    TIMEFRAMES.map((timeframe) => {
      const pair = { presetKey, timeframe };
      return { ...pair, bars: readRealSeries(directory, pair) };
    }),
  );

  const profiles: Partial<Record<PresetKey, Partial<Record<Timeframe, FittedProfile>>>> = {};
  for (const { presetKey, timeframe, bars } of series) {
    console.log(`Fitting ${presetKey} ${timeframe} to ${bars.length} bars`);
    const profile = fitProfile({ presetKey, timeframe }, bars);
    profiles[presetKey] = { ...profiles[presetKey], [timeframe]: profile };
  }

  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await writeFile(OUTPUT_PATH, await format(JSON.stringify(profiles, roundNumber), options));
}

fitProfiles(process.argv[2]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
