import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import type { DemoData } from '../dev/demoData';
import { App } from '../src/components/App';
import { createFakeServices, type FakeServices } from './fakeServices';

// Longer than the double-tap guard and a sheet's animation, and shorter than a toast.
const SETTLE_TIME_MS = 400;

export const PHONE_WINDOW = { width: 390, height: 844 };
export const FOLDED_WINDOW = { width: 344, height: 882 };
export const SPLIT_WINDOW = { width: 841, height: 701 };

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes pending promises, renders and animations, and lays out the measured views. */
export async function settleApp() {
  await advanceTime(0);
  for (const view of screen.queryAllByTestId(/^(candle-chart|recent-calls)$/)) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 400 } } });
  }
  await advanceTime(SETTLE_TIME_MS);
}

function setWindowSize(size: typeof PHONE_WINDOW) {
  const metrics = { ...size, scale: 3, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

export async function resizeWindow(size: typeof PHONE_WINDOW) {
  act(() => setWindowSize(size));
  await settleApp();
}

/** Renders the whole app on `services`, with fake timers. */
export async function renderAppWithServices(services: FakeServices) {
  jest.useFakeTimers({ now: Date.now() });
  setWindowSize(PHONE_WINDOW);
  render(<App services={services} />);
  await settleApp();
  return services;
}

/** Renders the whole app on stored `data`, or as a new installation. Returns its fake services. */
export function renderApp(data?: DemoData) {
  return renderAppWithServices(createFakeServices(data));
}

export async function restartApp(services: FakeServices) {
  screen.unmount();
  await renderAppWithServices(services);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(getButton(name));
  await settleApp();
}

export async function openTab(tabName: 'Drill' | 'Score' | 'Settings') {
  fireEvent.press(screen.getByLabelText(`${tabName} tab`));
  await settleApp();
}

/** Makes one call for each button label, and presses Next after each. */
export async function makeCalls(...labels: string[]) {
  for (const label of labels) {
    await pressButton(label);
    await pressButton('Next candle');
  }
}

/** Selects a segment of the segmented control labelled `pickerLabel`. */
export async function selectSegment(pickerLabel: string, segmentLabel: string) {
  if (Platform.OS === 'ios') {
    // UISegmentedControl is one native view without text nodes.
    const control = screen.getByLabelText(pickerLabel);
    const selectedSegmentIndex = control.props.values.indexOf(segmentLabel);
    fireEvent(control, 'change', { nativeEvent: { selectedSegmentIndex } });
    await settleApp();
  } else {
    fireEvent.press(screen.getByTestId(segmentLabel));
    await settleApp();
  }
}

export async function switchMarket(timeframeLabel: string, sourceName: RegExp) {
  await pressButton(/^Market menu/);
  await selectSegment('Timeframe', timeframeLabel);
  await pressButton(sourceName);
}
