import type { AppRuntime, AppState, ImportStatus } from './appState';
import { importPickedFile } from './importFile';
import { showToast } from './notices';

const IDLE_STATUS: ImportStatus = { phase: 'idle' };

const FAILURE_MESSAGES = {
  readFailed: 'Couldn’t read that file. Save it to this device and try again.',
  writeFailed: 'Couldn’t save that file, so nothing was imported. Free up space and try again.',
};

function setImportStatus({ store }: AppRuntime, importStatus: ImportStatus): void {
  store.setState({ importStatus });
}

export function selectIsImportRunning({ importStatus: { phase } }: AppState): boolean {
  return phase === 'picking' || phase === 'importing';
}

export function dismissImportResult(runtime: AppRuntime): void {
  if (!selectIsImportRunning(runtime.store.getState())) setImportStatus(runtime, IDLE_STATUS);
}

async function runImport(runtime: AppRuntime): Promise<ImportStatus> {
  const pickedFile = await runtime.services.filePicker.pickFile();
  if (!pickedFile) return IDLE_STATUS;

  const fileName = pickedFile.name;
  const showProgress = (progress: number): void =>
    setImportStatus(runtime, { phase: 'importing', fileName, progress });
  showProgress(0);
  const result = await importPickedFile(runtime, pickedFile, showProgress);

  if (result.outcome === 'imported') return { phase: 'imported', fileId: result.file.id };
  if (result.outcome === 'rejected')
    return { phase: 'rejected', fileName, rejection: result.rejection };
  showToast(runtime, 'error', FAILURE_MESSAGES[result.outcome]);
  return IDLE_STATUS;
}

/** Opens the system picker and imports the chosen file. Does nothing during another import. */
export async function pickAndImportFile(runtime: AppRuntime): Promise<void> {
  // The system picker rejects a second request while it is open.
  if (selectIsImportRunning(runtime.store.getState())) return;
  setImportStatus(runtime, { phase: 'picking' });
  try {
    setImportStatus(runtime, await runImport(runtime));
  } catch {
    // The picker rejects when it cannot copy the file, such as a cloud file while offline.
    showToast(runtime, 'error', FAILURE_MESSAGES.readFailed);
    setImportStatus(runtime, IDLE_STATUS);
  }
}
