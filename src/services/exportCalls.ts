import { splitIntoChunks } from '../utils/arrays';
import { listCalls } from '../utils/callFilter';
import { CSV_HEADER, formatCsvRows } from '../utils/callsCsv';
import type { AppRuntime } from './appState';
import { verifyCallLogIsComplete } from './completeCallLog';
import { showToast } from './notices';
import { createTimeSlicer } from './timeSlicer';

// With a constant name, each export replaces the previous one in the cache directory.
const EXPORT_FILE_NAME = 'wickcall-calls.csv';
// Formatting one batch takes less than a frame.
const CALLS_PER_BATCH = 400;

/** Shares every call as CSV, oldest first. Shares nothing if the call log is incomplete. */
export async function exportCalls(runtime: AppRuntime): Promise<void> {
  if (!verifyCallLogIsComplete(runtime)) return;
  const calls = listCalls(runtime.store.getState().callChunks, null);

  const slicer = createTimeSlicer();
  await slicer.startNextSlice();
  const csvParts = [CSV_HEADER];
  for (const batch of splitIntoChunks(calls, CALLS_PER_BATCH)) {
    if (slicer.isSliceOver()) await slicer.startNextSlice();
    csvParts.push(formatCsvRows(batch));
  }

  try {
    await runtime.services.fileSharing.shareCsv(EXPORT_FILE_NAME, csvParts.join(''));
  } catch {
    showToast(runtime, 'error', 'Couldn’t export your calls. Check your free space and try again.');
  }
}
