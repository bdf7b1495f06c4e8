import { fireEvent, screen } from '@testing-library/react-native';
import { createDailyCandles, createDemoCall, createDemoFile } from '../../../dev/demoData';
import { playDemoSession } from '../../../dev/demoSession';
import { BULL_PRICES, createUniformSetData } from '../../../test/candleFixtures';
import {
  getButton,
  openTab,
  pressButton,
  renderApp,
  resizeWindow,
  restartApp,
  selectSegment,
  settleApp,
  SPLIT_WINDOW,
} from '../../../test/renderApp';
import { openLogRow, openSection, renderScore } from '../../../test/scoreScreen';

const storedSetData = createUniformSetData(BULL_PRICES, { id: 'earlier-set', cursor: 90 });
const fileCall = createDemoCall(30, { sourceId: 'file-1', sourceName: 'EURUSD_Daily.csv' });

/** Every candle is bullish, so each other guess is a miss. */
function createGuessData(...guesses) {
  return {
    ...storedSetData,
    calls: guesses.map((guess, index) => createDemoCall(80 + index, { guess })),
  };
}

function getChartSummary() {
  return screen.getByTestId('candle-chart').props['aria-label'];
}

async function toggleMissesOnly() {
  fireEvent.press(screen.getByRole('switch', { name: 'Misses only' }));
  await settleApp();
}

test('a call opens with its chart and result after a shuffle and a restart', async () => {
  const services = await renderApp({});
  await pressButton('Flat');
  const expectedSummary = getChartSummary();
  const expectedResult = screen.getByText(/^(Right|Wrong)\. It/).props.children;
  await pressButton(/^Shuffle/);
  await restartApp(services);
  expect(getChartSummary()).not.toBe(expectedSummary);

  await openTab('Score');
  await openLogRow(0);
  expect(getChartSummary()).toBe(expectedSummary);
  expect(screen.getByText(expectedResult)).toBeOnTheScreen();
});

test("the result has the reveal's factual line", async () => {
  const lowsByIndex = { 20: 96, 30: 95 };
  const candles = createDailyCandles(31, (index) => ({
    ...BULL_PRICES,
    l: lowsByIndex[index] ?? BULL_PRICES.l,
  }));
  await renderScore({ files: [createDemoFile({}, candles)], calls: [fileCall] });
  await openLogRow(0);
  expect(screen.getByText(/^Swept the previous .*low/)).toBeOnTheScreen();
});

test('the chart has the context length of the call, not the current setting', async () => {
  await renderScore({ ...createGuessData('bull'), settings: { contextLen: 26 } });
  await openLogRow(0);
  expect(getChartSummary()).toMatch(/\b52 candles/);
});

test('review works with no free calls left, and writes nothing', async () => {
  const { storage } = await renderScore({
    ...playDemoSession({ callCount: 30 }),
    entitlement: { freeCallsUsed: 30 },
  });
  const expectedEntries = new Map(storage.entries);
  await openLogRow(0);
  await pressButton('Previous call');
  await toggleMissesOnly();
  await pressButton('Previous miss');
  expect(screen.getByTestId('revealed-candle')).toBeOnTheScreen();
  expect(storage.entries).toEqual(expectedEntries);
});

test('Previous and Next step through the calls and stop at both ends', async () => {
  await renderScore(createGuessData('flat', 'bear', 'bull'));
  await openLogRow(1);
  await pressButton('Previous call');
  expect(screen.getByText(/^You called Flat/)).toBeOnTheScreen();
  expect(getButton('Previous call')).toBeDisabled();
  await pressButton('Next call');
  await pressButton('Next call');
  expect(screen.getByText(/^You called Expand bullish/)).toBeOnTheScreen();
  expect(getButton('Next call')).toBeDisabled();
});

test('opened from the misses, a step skips correct calls', async () => {
  await renderScore(createGuessData('flat', 'bull', 'bear'));
  await openSection('Misses');
  await openLogRow(0);
  await pressButton('Previous miss');
  expect(screen.getByText(/^You called Flat/)).toBeOnTheScreen();
});

test.each([
  ['the miss before it', ['flat', 'flat', 'bull', 'bear'], 'Miss 2 of 3'],
  ['the first miss, if none is before it', ['bull', 'bull', 'bear'], 'Miss 1 of 1'],
  ['a notice, if there is no miss', ['bull', 'bull'], 'No misses'],
])('Misses only replaces a correct call with %s', async (_, guesses, expectedText) => {
  await renderScore(createGuessData(...guesses));
  await openLogRow(1);
  await toggleMissesOnly();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('review keeps the source filter of the score', async () => {
  await renderScore({ calls: [fileCall, createDemoCall(80)] });
  await selectSegment('Markets in the score', 'Nasdaq-100');
  await openLogRow(0);
  expect(screen.getByText('Call 1 of 1')).toBeOnTheScreen();
});

test('a call on an imported file shows its chart and its date', async () => {
  await renderScore({
    files: [
      createDemoFile(
        {},
        createDailyCandles(40, () => BULL_PRICES),
      ),
    ],
    calls: [fileCall],
  });
  await openLogRow(0);
  expect(getChartSummary()).toMatch(/\b30 candles/);
  expect(screen.getByText('1D · Mon 3 Jan 2000 · Graded at 2×')).toBeOnTheScreen();
});

test('with dates hidden, neither the log nor the review shows one', async () => {
  await renderScore({ ...createGuessData('bull'), settings: { showDates: false } });
  await openLogRow(0);
  expect(screen.getByTestId('revealed-candle')).toBeOnTheScreen();
  expect(screen.queryByText(/Jan|Feb|Mar\b|2000/, { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['This file was deleted', fileCall],
  ['This chart is no longer kept', createDemoCall(80)],
])('"%s" replaces the chart, and the result stays', async (expectedTitle, call) => {
  await renderScore({ calls: [call] });
  await openLogRow(0);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText('Right. It expanded bullish')).toBeOnTheScreen();
});

test('a chart whose read failed can be read again', async () => {
  const { storage } = await renderScore({
    ...createGuessData('bull'),
    settings: { currentSourceId: 'btc' },
  });
  storage.faults = { unreadablePrefix: 'set-candles/' };
  await openLogRow(0);
  storage.faults = {};
  await pressButton('Try again');
  expect(screen.getByTestId('revealed-candle')).toBeOnTheScreen();
});

test("a call opens from the Drill tab's split layout, with its row selected", async () => {
  await renderApp(createGuessData('flat', 'bull'));
  await resizeWindow(SPLIT_WINDOW);
  await openLogRow(1);
  expect(screen.getByText('Call 1 of 2')).toBeOnTheScreen();
  expect(getButton(/^Wrong\. Called flat/)).toBeSelected();
});
