import { fireEvent, screen } from '@testing-library/react-native';
import type { DemoData } from '../dev/demoData';
import { openTab, renderApp, settleApp } from './renderApp';

export async function renderScore(data?: DemoData) {
  const services = await renderApp(data);
  await openTab('Score');
  return services;
}

export async function openSection(name: 'Recent calls' | 'Misses' | 'Breakdown') {
  fireEvent.press(screen.getByRole('tab', { name }));
  await settleApp();
}

/** Returns the rows of the call log, newest first. */
export function getLogRows() {
  return screen.getAllByLabelText(/^(Right|Wrong)\. Called/);
}

export async function openLogRow(rowIndex: number) {
  fireEvent.press(getLogRows()[rowIndex]);
  await settleApp();
}
