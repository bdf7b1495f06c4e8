import type { AppRuntime, Confirmation, SheetName, Toast } from './appState';
import type { StorageProblem } from './storage/recordStore';

type StoreOwner = Pick<AppRuntime, 'store'>;

const STORAGE_PROBLEM_MESSAGES: Record<StorageProblem, string> = {
  readFailed: 'Some saved data couldn’t be read. It’s untouched: reopen Wickcall to try again.',
  invalidRecord: 'Some saved data was damaged and has been set aside. The rest is intact.',
  writeFailed: 'Couldn’t save. Free up some space and Wickcall will try again.',
};

export function showToast({ store }: StoreOwner, tone: Toast['tone'], message: string): void {
  store.setState({ toast: { tone, message } });
}

export function dismissToast({ store }: StoreOwner): void {
  store.setState({ toast: null });
}

export function reportStorageProblem(storeOwner: StoreOwner, problem: StorageProblem): void {
  showToast(storeOwner, 'error', STORAGE_PROBLEM_MESSAGES[problem]);
}

export function showSheet(
  { store }: StoreOwner,
  sheetName: Exclude<SheetName, 'confirmation'>,
): void {
  store.setState({ openSheet: sheetName });
}

export function closeSheet({ store }: StoreOwner): void {
  store.setState({ openSheet: null });
}

export function requestConfirmation({ store }: StoreOwner, confirmation: Confirmation): void {
  store.setState({ openSheet: 'confirmation', confirmation });
}

export function acceptConfirmation({ store }: StoreOwner): void {
  const { openSheet, confirmation } = store.getState();
  if (openSheet !== 'confirmation') return;
  closeSheet({ store });
  confirmation?.onConfirm();
}
