import type { Settings } from '../utils/settings';
import type { AppRuntime } from './appState';
import { createSettingsRecord } from './storage/records';

export function updateSettings({ store, records }: AppRuntime, changes: Partial<Settings>): void {
  const settings = { ...store.getState().settings, ...changes };
  store.setState({ settings });
  void records.write(createSettingsRecord(settings));
}
