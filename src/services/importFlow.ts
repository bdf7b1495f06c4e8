import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Rejection } from '../utils/csv/rejection';
import type { AppRuntime } from './appState';
import { importPickedFile } from './importFile';
import { showToast } from './notices';

export type ImportStatus =
  | { phase: 'idle' | 'picking' }
  | { phase: 'importing'; fileName: string; progress: number }
  | { phase: 'imported'; fileId: string }
  | { phase: 'rejected'; fileName: string; rejection: Rejection };

const IDLE_STATUS: ImportStatus = { phase: 'idle' };

const FAILURE_MESSAGES = {
  readFailed: 'Couldn’t read that file. Save it to this device and try again.',
  writeFailed: 'Couldn’t save that file, so nothing was imported. Free up space and try again.',
};

const statusStores = new WeakMap<AppRuntime, StoreApi<ImportStatus>>();

/** The status outlives the Import screen, because an import continues after the user leaves. */
export function getImportStatusStore(runtime: AppRuntime): StoreApi<ImportStatus> {
  const statusStore = statusStores.get(runtime) ?? createStore<ImportStatus>(() => IDLE_STATUS);
  statusStores.set(runtime, statusStore);
  return statusStore;
}

function setImportStatus(runtime: AppRuntime, status: ImportStatus): void {
  getImportStatusStore(runtime).setState(status, true);
}

export function isImportRunning({ phase }: ImportStatus): boolean {
  return phase === 'picking' || phase === 'importing';
}

export function dismissImportResult(runtime: AppRuntime): void {
  if (!isImportRunning(getImportStatusStore(runtime).getState()))
    setImportStatus(runtime, IDLE_STATUS);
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
  if (isImportRunning(getImportStatusStore(runtime).getState())) return;
  setImportStatus(runtime, { phase: 'picking' });
  try {
    setImportStatus(runtime, await runImport(runtime));
  } catch {
    // The picker rejects when it cannot copy the file, such as a cloud file while offline.
    showToast(runtime, 'error', FAILURE_MESSAGES.readFailed);
    setImportStatus(runtime, IDLE_STATUS);
  }
}
