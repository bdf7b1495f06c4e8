import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import appConfig from '../../../app.json';
import { BULL_PRICES, createUniformSetData } from '../../../test/candleFixtures';
import { BUY_LABEL } from '../../../test/purchaseFixtures';
import {
  openTab,
  pressButton,
  renderApp,
  resizeWindow,
  selectSegment,
  settleApp,
  SPLIT_WINDOW,
} from '../../../test/renderApp';
import { readStoredCalls, readStoredRecord } from '../../../test/storedData';

async function renderSettings(data = createUniformSetData(BULL_PRICES)) {
  const services = await renderApp(data);
  await openTab('Settings');
  return services;
}

describe('preferences', () => {
  test('the threshold grades the next call and is stored', async () => {
    const { storage } = await renderSettings();
    await selectSegment('Threshold', '2.5×');
    await openTab('Drill');
    await pressButton('Flat');
    expect(readStoredCalls(storage)).toMatchObject([{ actual: 'flat', threshold: 2.5 }]);
    expect(readStoredRecord(storage, 'settings').threshold).toBe(2.5);
  });

  test('a threshold change does not regrade the shown reveal', async () => {
    await renderApp(createUniformSetData(BULL_PRICES));
    await pressButton('Expand bullish');
    await openTab('Settings');
    await selectSegment('Threshold', '2.5×');
    await openTab('Drill');
    expect(screen.getByText('Right. It expanded bullish')).toBeOnTheScreen();
  });

  test('the context length changes the chart and is stored', async () => {
    const { storage } = await renderSettings();
    await selectSegment('Candles of context', '26');
    await openTab('Drill');
    expect(screen.getByRole('img', { name: /^Chart of 26 candles/ })).toBeOnTheScreen();
    expect(readStoredRecord(storage, 'settings').contextLen).toBe(26);
  });

  test('hiding dates removes them from the chart and is stored', async () => {
    const { storage } = await renderSettings();
    const queryDateLabels = () =>
      screen.queryAllByTestId('date-label', { includeHiddenElements: true });
    expect(queryDateLabels()).not.toEqual([]);
    fireEvent.press(screen.getByRole('switch', { name: 'Show dates', checked: true }));
    await settleApp();
    expect(queryDateLabels()).toEqual([]);
    expect(readStoredRecord(storage, 'settings').showDates).toBe(false);
  });

  test('the appearance reaches the text, status bar and native controls and is stored', async () => {
    const { storage, systemUi } = await renderSettings();
    await selectSegment('Appearance', 'Dark');
    expect(screen.getByText('Show dates')).toHaveStyle({ color: '#F2F4F8' });
    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
    expect(systemUi.setAppearance).toHaveBeenLastCalledWith('dark');
    expect(readStoredRecord(storage, 'settings').appearance).toBe('dark');
  });

  test('a call re-renders only the free-call count', async () => {
    await renderSettings();
    await openTab('Drill');
    // A text node receives a new props object whenever its component renders.
    const getTextProps = (text) => screen.getByText(text, { includeHiddenElements: true }).props;
    const texts = ['Restore purchases', 'Threshold', 'Show dates', 'How grading works'];
    const initialProps = texts.map(getTextProps);
    await pressButton('Flat');
    expect(texts.filter((text, index) => getTextProps(text) !== initialProps[index])).toEqual([]);
    await openTab('Settings');
    expect(screen.getByText('29 free calls left')).toBeOnTheScreen();
  });
});

describe('unlock', () => {
  test('a purchase before the limit replaces the trial card', async () => {
    await renderSettings();
    await pressButton('Unlock');
    await pressButton(BUY_LABEL);
    await pressButton('Continue');
    expect(screen.getByText('Unlocked for good')).toBeOnTheScreen();
    expect(screen.queryByText(/free calls left/)).toBeNull();
  });

  test('a pending payment is shown', async () => {
    const { billing } = await renderSettings();
    billing.script.purchaseOutcome = 'pending';
    await pressButton('Unlock');
    await pressButton(BUY_LABEL);
    await pressButton('Close');
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });

  test('a restore is confirmed by a toast', async () => {
    const { billing } = await renderSettings();
    billing.script.isOwned = true;
    await pressButton('Restore purchases');
    expect(screen.getByRole('alert')).toHaveTextContent('Wickcall is unlocked');
  });
});

describe('about', () => {
  test('states independence, no advice, simulated prices and the version', async () => {
    await renderSettings();
    expect(screen.getByText(/not affiliated with any trading educator/)).toBeOnTheScreen();
    expect(screen.getByText(/gives no investment advice/)).toBeOnTheScreen();
    expect(screen.getByText(/not historical prices/)).toBeOnTheScreen();
    expect(screen.getByText(`Wickcall ${appConfig.expo.version}`)).toBeOnTheScreen();
  });

  test.each([
    ['Privacy policy', /collects no personal data/],
    ['Data and credits', /Federal Reserve H\.10/],
  ])('%s opens inside the app', async (label, expectedText) => {
    await renderSettings();
    await pressButton(label);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a split layout shows the preferences and About once each', async () => {
    await renderSettings();
    await resizeWindow(SPLIT_WINDOW);
    expect(screen.getByText('Show dates')).toBeOnTheScreen();
    expect(screen.getByText('How grading works')).toBeOnTheScreen();
  });
});
