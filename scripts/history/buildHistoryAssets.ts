import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { formatDailyCloses, parseDailyCloses, type DailyCloses } from './dailyCloses';
import { buildWeeklyCandles } from './weeklyCandles';

const FRED_IDS_BY_SERIES = { eurusd: 'DEXUSEU', wti: 'DCOILWTICO' };
const REQUEST_TIMEOUT_MS = 30_000;

interface BuildOptions {
  dataDirectory: string;
  outputDirectory: string;
  /** The address of FRED's CSV endpoint. If set, its prices are merged into `dataDirectory`. */
  refreshUrl?: string;
}

async function fetchDailyCloses(refreshUrl: string, fredId: string): Promise<DailyCloses> {
  const url = `${refreshUrl}?id=${fredId}`;
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return parseDailyCloses(await response.text());
}

/**
 * Appends the `fetchedCloses` that are newer than all `storedCloses`. Older prices stay as they
 * are, because saved sets and calls refer to weekly candles by index.
 */
function mergeNewerCloses(storedCloses: DailyCloses, fetchedCloses: DailyCloses): DailyCloses {
  const lastDate = [...storedCloses.keys()].reduce((latest, date) =>
    date > latest ? date : latest,
  );
  return new Map([...storedCloses, ...[...fetchedCloses].filter(([date]) => date > lastDate)]);
}

export async function buildHistoryAssets({
  dataDirectory,
  outputDirectory,
  refreshUrl,
}: BuildOptions): Promise<void> {
  for (const [seriesId, fredId] of Object.entries(FRED_IDS_BY_SERIES)) {
    const dataPath = path.join(dataDirectory, `${seriesId}_daily.csv`);
    let closes = parseDailyCloses(await readFile(dataPath, 'utf8'));
    if (refreshUrl) {
      closes = mergeNewerCloses(closes, await fetchDailyCloses(refreshUrl, fredId));
      await writeFile(dataPath, formatDailyCloses(closes));
    }
    const lines = buildWeeklyCandles(closes).map((candle) => JSON.stringify(candle));
    await writeFile(
      path.join(outputDirectory, `${seriesId}-weekly.json`),
      `[\n${lines.join(',\n')}\n]\n`,
    );
  }
}
