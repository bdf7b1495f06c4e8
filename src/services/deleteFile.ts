import { selectCurrentSource, type AppRuntime } from './appState';
import { openTimeframe } from './drill';
import { FILE_PREFIX, getFileCandlesPrefix, SET_PREFIX } from './storage/storageKeys';

/** Removes an imported file with its candles and position. The calls made on it stay. */
export async function deleteFile(runtime: AppRuntime, fileId: string): Promise<void> {
  const { store, records } = runtime;
  const { files, pendingSet } = store.getState();
  if (!files.some((file) => file.id === fileId)) return;

  const removal = records.remove([
    FILE_PREFIX + fileId,
    ...records.listKeys(`${SET_PREFIX}${fileId}/`),
    ...records.listKeys(getFileCandlesPrefix(fileId)),
  ]);
  store.setState({
    files: files.filter((file) => file.id !== fileId),
    pendingSet: pendingSet?.sourceId === fileId ? null : pendingSet,
  });

  const state = store.getState();
  const isCurrentSourceDeleted = selectCurrentSource(state).id !== state.settings.currentSourceId;
  if (isCurrentSourceDeleted) await openTimeframe(runtime, state.settings.currentTimeframe);

  // The set stays until another one is open, so that the drill never shows the unreadable notice.
  store.setState(({ sets }) => ({
    sets: Object.fromEntries(Object.entries(sets).filter(([, set]) => set.sourceId !== fileId)),
  }));
  await removal;
}
