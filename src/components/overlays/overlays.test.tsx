import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createDemoSet } from '../../../dev/demoData';
import { createCandles } from '../../../test/priceActionFixtures';
import {
  FOLDED_WINDOW,
  PHONE_WINDOW,
  pressButton,
  renderApp,
  resizeWindow,
  restartApp,
  selectSegment,
  settleApp,
  SPLIT_WINDOW,
} from '../../../test/renderApp';
import { readStoredCalls } from '../../../test/storedData';

const QUIET = [100, 102, 98, 100];
const SWEEP = [100, 101, 94, 99];
const SWEEP_FACT = 'Swept the previous low, then closed back above it.';

/** A swing high at 106 and a swing low at 95 precede the hidden candle. */
function renderDrill(hiddenRow, settings = {}) {
  const rows = [...Array(70).fill(QUIET), [100, 106, 95, 100], ...Array(8).fill(QUIET)];
  const candles = createCandles([...rows, [100, 102, 98, 101], hiddenRow, QUIET]);
  return renderApp({ sets: [createDemoSet({}, candles)], settings });
}

function listLabels() {
  return screen.queryAllByTestId('overlay-label').map((label) => label.props.children);
}

async function toggleKind(name) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await settleApp();
}

describe('by default', () => {
  test('the chart is bare before the call', async () => {
    await renderDrill(QUIET);
    expect(listLabels()).toEqual([]);
  });

  test('the call reveals the liquidity levels', async () => {
    await renderDrill(QUIET);
    await pressButton('Flat');
    expect(listLabels()).toEqual(['Buy-side liquidity', 'Sell-side liquidity']);
  });

  test('a level that the revealed candle swept is marked as a sweep', async () => {
    await renderDrill(SWEEP);
    await pressButton('Flat');
    expect(listLabels()).toEqual(['Sweep', 'Buy-side liquidity']);
  });
});

describe('the sheet', () => {
  test('shows overlays before the call with Always', async () => {
    await renderDrill(QUIET);
    await pressButton('Overlays');
    await selectSegment('Show overlays', 'Always');
    await pressButton('Close');
    expect(listLabels()).toContain('Buy-side liquidity');
  });

  test('hides overlays after the call with Off', async () => {
    await renderDrill(QUIET);
    await pressButton('Overlays');
    await selectSegment('Show overlays', 'Off');
    await pressButton('Close');
    await pressButton('Flat');
    expect(listLabels()).toEqual([]);
  });

  test('switches each kind, and the choice survives a restart', async () => {
    const services = await renderDrill(QUIET, { overlayMode: 'always' });
    await pressButton('Overlays');
    await toggleKind('Liquidity and sweeps');
    await toggleKind('Premium and discount');
    await restartApp(services);
    expect(listLabels()).toEqual(['Premium', 'Discount']);
  });

  test('says that simulated markets contain no ICT logic', async () => {
    await renderApp({});
    await pressButton('Overlays');
    expect(screen.getByText(/Simulated markets contain no ICT logic/)).toBeOnTheScreen();
  });
});

test('the chart summary names the marks and their prices', async () => {
  await renderDrill(QUIET, { overlayMode: 'always' });
  expect(screen.getByRole('img', { name: /Buy-side liquidity at 106\.00\./ })).toBeOnTheScreen();
});

describe('the factual line', () => {
  test.each([
    ['phone', PHONE_WINDOW],
    ['folded', FOLDED_WINDOW],
    ['split', SPLIT_WINDOW],
  ])('appears in the %s layout', async (_layoutKind, windowSize) => {
    await renderDrill(SWEEP);
    await resizeWindow(windowSize);
    await pressButton('Flat');
    expect(screen.getByText(SWEEP_FACT)).toBeOnTheScreen();
  });

  test('is part of the announcement', async () => {
    await renderDrill(SWEEP);
    await pressButton('Flat');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(SWEEP_FACT),
    );
  });
});

test('a call stores its context tags with overlays off', async () => {
  const { storage } = await renderDrill([104, 105, 103, 104], { overlayMode: 'off' });
  await pressButton('Expand bearish');
  expect(readStoredCalls(storage)).toMatchObject([
    { contextTags: ['premium', 'againstLastCandle'] },
  ]);
});
