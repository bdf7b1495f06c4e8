import { screen } from '@testing-library/react-native';
import { BULL_PRICES, createUniformSetData } from '../../../test/candleFixtures';
import {
  getButton,
  makeCalls,
  pressButton,
  renderApp,
  restartApp,
  selectSegment,
  switchMarket,
} from '../../../test/renderApp';
import { readStoredCalls } from '../../../test/storedData';

test('the weekly cursor is still 60 after a switch to 4H and back', async () => {
  const { storage } = await renderApp({
    ...createUniformSetData(BULL_PRICES, { timeframe: 'W', cursor: 60 }),
    settings: { currentTimeframe: 'W' },
  });
  await pressButton(/^Market menu/);
  await selectSegment('Timeframe', '4H');
  await selectSegment('Timeframe', '1W');
  await pressButton('Close');
  await pressButton('Flat');
  expect(readStoredCalls(storage)).toMatchObject([{ timeframe: 'W', candleIndex: 60 }]);
});

test.each(['1D', '4H'])('real history is disabled on %s', async (timeframeLabel) => {
  await renderApp();
  await pressButton(/^Market menu/);
  await selectSegment('Timeframe', timeframeLabel);
  expect(getButton(/^EUR\/USD.*Weekly only/)).toBeDisabled();
  expect(getButton(/^WTI.*Weekly only/)).toBeDisabled();
});

test('on 1W, EUR/USD starts in 1999', async () => {
  await renderApp({ settings: { contextLen: 80 } });
  await switchMarket('1W', /^EUR\/USD since 1999. 1999–20\d\d · Federal Reserve/);
  expect(screen.getAllByTestId('date-label')[0]).toHaveTextContent(/ 1999$/);
});

test('the menu lists five simulated markets and the random one', async () => {
  await renderApp();
  await pressButton(/^Market menu/);
  for (const name of [
    'Nasdaq-100 futures',
    'S&P 500 futures',
    'Bitcoin',
    'S&P 500 ETF',
    'Gold futures',
    'Random market',
  ]) {
    expect(getButton(new RegExp(`^${name}`))).toBeEnabled();
  }
});

test('each source resumes its own set', async () => {
  await renderApp({});
  await makeCalls('Flat', 'Flat');
  await switchMarket('1D', /^Bitcoin/);
  await makeCalls('Flat');
  await pressButton(/^Market menu/);
  expect(getButton('Nasdaq-100 futures. Candle 83 of 520')).not.toBeSelected();
  expect(getButton('Bitcoin. Candle 82 of 520')).toBeSelected();
});

test("a timeframe that the source lacks opens that timeframe's last source", async () => {
  await renderApp({});
  await switchMarket('1D', /^Gold/);
  await switchMarket('1W', /^WTI/);
  await pressButton(/^Market menu/);
  await selectSegment('Timeframe', '1D');
  expect(getButton(/^Gold/)).toBeSelected();
});

test('the market and timeframe are restored after a restart', async () => {
  const services = await renderApp({});
  await switchMarket('4H', /^Bitcoin/);
  await restartApp(services);
  expect(getButton(/^Market menu. Bitcoin. 4H · Simulated/)).toBeOnTheScreen();
});

test('shuffle moves real history to another candle', async () => {
  const { storage } = await renderApp({
    settings: { currentSourceId: 'eurusd', currentTimeframe: 'W' },
  });
  await pressButton(/^Shuffle/);
  await pressButton('Flat');
  expect(readStoredCalls(storage)[0].candleIndex).toBeGreaterThan(80);
});
