import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createDailyCandles, createDemoFile, createDemoSet } from '../../../dev/demoData';
import {
  BEAR_PRICES,
  BULL_PRICES,
  createUniformSetData,
  FLAT_PRICES,
} from '../../../test/candleFixtures';
import {
  advanceTime,
  FOLDED_WINDOW,
  getButton,
  makeCalls,
  pressButton,
  renderApp,
  resizeWindow,
  restartApp,
  settleApp,
  SPLIT_WINDOW,
} from '../../../test/renderApp';
import { readStoredCalls, readStoredRecord } from '../../../test/storedData';
import { findRealHistory } from '../../utils/realHistory';

describe('grading', () => {
  test('at 2×, a run of 6 up and 3 down is bullish', async () => {
    await renderApp(createUniformSetData(BULL_PRICES));
    await pressButton('Expand bullish');
    expect(screen.getByText('Right. It expanded bullish')).toBeOnTheScreen();
  });

  test('at 2×, a run of 4 up and 3 down is flat', async () => {
    await renderApp(createUniformSetData(FLAT_PRICES));
    await pressButton('Expand bullish');
    expect(screen.getByText('Wrong. It was flat')).toBeOnTheScreen();
  });

  test('at 2.5×, a run of 6 up and 3 down is flat, and the call stores the threshold', async () => {
    const { storage } = await renderApp({
      ...createUniformSetData(BULL_PRICES),
      settings: { threshold: 2.5 },
    });
    await pressButton('Flat');
    expect(screen.getByText('Right. It was flat')).toBeOnTheScreen();
    expect(readStoredCalls(storage)).toMatchObject([{ actual: 'flat', threshold: 2.5 }]);
  });
});

describe('reveal', () => {
  test('shows the prices, both runs and their ratio', async () => {
    await renderApp(createUniformSetData(BULL_PRICES));
    await pressButton('Flat');
    for (const label of ['Open 100.00', 'High 106.00', 'Low 97.00', 'Close 101.00']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    for (const text of ['Run up 6.00', 'Run down 3.00', '2.0×']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('is announced to the screen reader', async () => {
    await renderApp(createUniformSetData(BEAR_PRICES));
    await pressButton('Flat');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Wrong. It expanded bearish. You called Flat. Run up 1.00, run down 6.00.',
    );
  });

  test('signals the result with a haptic', async () => {
    const { haptics } = await renderApp(createUniformSetData(BEAR_PRICES));
    await makeCalls('Flat', 'Expand bearish');
    expect(haptics.signalResult.mock.calls).toEqual([[false], [true]]);
  });

  test('is the same after a restart', async () => {
    const services = await renderApp(createUniformSetData(BEAR_PRICES));
    await pressButton('Flat');
    await restartApp(services);
    expect(screen.getByText('Wrong. It expanded bearish')).toBeOnTheScreen();
    expect(readStoredCalls(services.storage)).toHaveLength(1);
  });

  test.each([
    ['folded', FOLDED_WINDOW],
    ['split', SPLIT_WINDOW],
  ])('survives a change to the %s layout', async (_layoutKind, windowSize) => {
    await renderApp(createUniformSetData(BULL_PRICES));
    await pressButton('Expand bullish');
    await resizeWindow(windowSize);
    expect(screen.getByText('Right. It expanded bullish')).toBeOnTheScreen();
    expect(screen.getByLabelText('High 106.00')).toBeOnTheScreen();
  });
});

describe('double tap', () => {
  test('on a call button records one call', async () => {
    const { storage } = await renderApp({});
    const button = getButton('Flat');
    // One act scope delivers both presses before React removes the button.
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await settleApp();
    expect(readStoredCalls(storage)).toHaveLength(1);
  });

  test('on a call button does not reach Next', async () => {
    await renderApp({});
    fireEvent.press(getButton('Flat'));
    await advanceTime(100);
    expect(getButton('Next candle')).toBeDisabled();
  });

  test('on Next does not reach a call button', async () => {
    await renderApp({});
    await pressButton('Flat');
    fireEvent.press(getButton('Next candle'));
    await advanceTime(100);
    expect(getButton('Flat')).toBeDisabled();
  });
});

test('Next moves the cursor forward by one candle', async () => {
  const { storage } = await renderApp({});
  await makeCalls('Flat');
  expect(readStoredRecord(storage, 'set/nq/D').cursor).toBe(81);
});

test('a wrong call resets the streak', async () => {
  await renderApp(createUniformSetData(BULL_PRICES));
  await makeCalls('Expand bullish', 'Flat', 'Expand bullish', 'Expand bullish');
  expect(screen.getByLabelText('3 of the last 4 calls right. Streak 2')).toBeOnTheScreen();
});

test('the header counts down the free calls', async () => {
  await renderApp({});
  await pressButton('Flat');
  expect(screen.getByText('29 free calls left')).toBeOnTheScreen();
});

test.each([26, 52, 80])('the chart shows %i candles of context', async (contextLen) => {
  await renderApp({ settings: { contextLen } });
  expect(
    screen.getByRole('img', { name: new RegExp(`^Chart of ${contextLen} candles`) }),
  ).toBeOnTheScreen();
});

test('the chart has no dates when they are hidden', async () => {
  await renderApp({ settings: { showDates: false } });
  expect(screen.queryAllByTestId('date-label')).toEqual([]);
});

test('shuffle generates 520 new daily candles with gaps, from another seed', async () => {
  const { storage } = await renderApp({});
  const previousSet = readStoredRecord(storage, 'set/nq/D');
  await pressButton(/^Shuffle/);
  const set = readStoredRecord(storage, 'set/nq/D');
  const tuples = readStoredRecord(storage, `set-candles/${set.id}`);
  const gapCount = tuples.slice(1).filter(([, open], index) => open !== tuples[index][4]).length;
  expect(set.seed).toMatch(/^[0-9a-f]{32}$/);
  expect(set.seed).not.toBe(previousSet.seed);
  expect(tuples).toHaveLength(520);
  expect(gapCount).toBeGreaterThan(260);
});

describe('end of a set', () => {
  const shortFileData = {
    files: [
      createDemoFile(
        {},
        createDailyCandles(27, () => BULL_PRICES),
      ),
    ],
    settings: { currentSourceId: 'file-1' },
  };

  test('a simulated market continues with a new set', async () => {
    const { storage } = await renderApp(
      createUniformSetData(BULL_PRICES, { id: 'last-set', cursor: 519 }),
    );
    await makeCalls('Flat');
    const set = readStoredRecord(storage, 'set/nq/D');
    expect(set.id).not.toBe('last-set');
    expect(set.cursor).toBe(80);
  });

  test('real history shows the end notice', async () => {
    const candleCount = findRealHistory('wti').candles.length;
    await renderApp({
      sets: [
        createDemoSet({ sourceId: 'wti', timeframe: 'W', candleCount, cursor: candleCount - 1 }),
      ],
      settings: { currentSourceId: 'wti', currentTimeframe: 'W' },
    });
    await makeCalls('Flat');
    expect(screen.getByText(/end of this history/)).toBeOnTheScreen();
  });

  test('a call after Restart is marked as a repeat', async () => {
    const { storage } = await renderApp(shortFileData);
    await makeCalls('Flat');
    await pressButton('Restart');
    await pressButton('Flat');
    expect(readStoredCalls(storage)).toMatchObject([
      { candleIndex: 26, isRepeat: false },
      { candleIndex: 26, isRepeat: true },
    ]);
  });
});
