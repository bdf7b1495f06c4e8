import { screen } from '@testing-library/react-native';
import { createDemoCall } from '../../../dev/demoData';
import { BEAR_PRICES, createUniformSetData } from '../../../test/candleFixtures';
import { createFakeServices } from '../../../test/fakeServices';
import { createMatrixCalls, createUniformMatrix } from '../../../test/matrixFixtures';
import {
  getButton,
  makeCalls,
  openTab,
  pressButton,
  renderApp,
  renderAppWithServices,
  selectSegment,
  settleApp,
} from '../../../test/renderApp';
import { getLogRows, openSection, renderScore } from '../../../test/scoreScreen';
import { ScoreHeader } from './ScoreHeader';

const bitcoinFields = { sourceId: 'btc', sourceName: 'Bitcoin', setId: 'bitcoin-set' };

test('six Flat calls on bearish candles fill that cell and are named as the miss', async () => {
  await renderApp(createUniformSetData(BEAR_PRICES));
  await makeCalls(...Array(6).fill('Flat'));
  await openTab('Score');
  expect(screen.getByLabelText('Called flat, went bearish: 6 calls')).toHaveTextContent('6');
  expect(
    screen.getByText('You most often call Flat when the candle expands bearish.'),
  ).toBeOnTheScreen();
});

test('the summary shows the accuracy, the total and both streaks', async () => {
  const guesses = ['bull', 'bull', 'bull', 'bear', 'bull'];
  await renderScore({ calls: guesses.map((guess, index) => createDemoCall(index, { guess })) });
  for (const label of ['Accuracy 80%', 'Total calls 5', 'Current streak 1', 'Best streak 3']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test.each([
  [
    createUniformMatrix(2, 1),
    'Too early to tell. Likely between 25% and 75%. Verdict in 88 more calls.',
  ],
  [createUniformMatrix(16, 12), 'Could be chance. Likely between 32% and 49%.'],
  [createUniformMatrix(20, 10), 'Above chance. Likely between 41% and 59%.'],
  [createUniformMatrix(6, 17), 'Below chance. Likely between 10% and 22%.'],
])('the verdict on %j reads "%s"', async (matrix, expectedText) => {
  await renderScore({ calls: createMatrixCalls(matrix) });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the trend reports the rolling accuracy and chance', async () => {
  await renderScore({ calls: createMatrixCalls(createUniformMatrix(20, 10)) });
  expect(
    screen.getByLabelText('Rolling accuracy: 67% over the last 30 calls. Chance 33%'),
  ).toBeOnTheScreen();
});

test('the log lists the last 50 calls, newest first', async () => {
  await renderScore({ calls: createMatrixCalls([[60], [], [1]]) });
  expect(getLogRows()).toHaveLength(50);
  expect(getLogRows()[0]).toHaveTextContent(/Called bearish/);
});

test('the misses include those before the last 50 calls, and no correct call', async () => {
  await renderScore({
    calls: createMatrixCalls([
      [0, 2],
      [0, 60],
    ]),
  });
  await openSection('Misses');
  expect(getLogRows()).toHaveLength(2);
});

test('the filter narrows the score to the current source', async () => {
  await renderScore({
    calls: [...createMatrixCalls([[2]]), ...createMatrixCalls([[0, 3]], bitcoinFields)],
  });
  await selectSegment('Markets in the score', 'Nasdaq-100');
  expect(screen.getByLabelText('Accuracy 100%')).toBeOnTheScreen();
  expect(getLogRows()).toHaveLength(2);
});

test('a filter without calls says so', async () => {
  await renderScore({ calls: createMatrixCalls([[3]], bitcoinFields) });
  await selectSegment('Markets in the score', 'Nasdaq-100');
  expect(screen.getByText('No calls on this market')).toBeOnTheScreen();
});

test('without calls, the tab leads to the drill', async () => {
  await renderScore({});
  await pressButton('Make a call');
  expect(getButton('Flat')).toBeEnabled();
});

test('no score, reset or export is offered until the whole log has loaded', async () => {
  const services = createFakeServices({ calls: createMatrixCalls([[120]]) });
  const { getItem } = services.storage;
  let finishRead;
  services.storage.getItem = async (key) => {
    if (key === 'calls/0') await new Promise((resolve) => (finishRead = resolve));
    return getItem(key);
  };
  await renderAppWithServices(services);
  await openTab('Score');
  expect(screen.getByText('Loading your calls…')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Reset|Export|Total calls)/)).toBeNull();

  finishRead();
  await settleApp();
  expect(screen.getByLabelText('Total calls 120')).toBeOnTheScreen();
});

test('a call on the Drill tab does not render the Score tab', async () => {
  await renderScore({ calls: createMatrixCalls([[3]]) });
  await openTab('Drill');
  const previousProps = screen.UNSAFE_getByType(ScoreHeader).props;
  await makeCalls('Flat');
  expect(screen.UNSAFE_getByType(ScoreHeader).props).toBe(previousProps);
});

test('the score includes the calls made since it was last open', async () => {
  await renderScore({ calls: createMatrixCalls([[3]]) });
  await openTab('Drill');
  await makeCalls('Flat');
  await openTab('Score');
  expect(screen.getByLabelText('Total calls 4')).toBeOnTheScreen();
});

test('the breakdown can be limited to real prices', async () => {
  const historyFields = {
    sourceId: 'eurusd',
    sourceName: 'EUR/USD',
    timeframe: 'W',
    setId: 'history-set',
  };
  await renderScore({
    calls: [...createMatrixCalls([[2]]), ...createMatrixCalls([[3, 1]], historyFields)],
  });
  await openSection('Breakdown');
  await selectSegment('Prices in the breakdown', 'Real');
  expect(screen.getByLabelText('EUR/USD. 75% of 4 calls. Chance 75%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weekly. 75% of 4 calls. Chance 75%')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Nasdaq-100|Daily)\. \d/)).toBeNull();
});

test('the breakdown names a strength', async () => {
  await renderScore({
    calls: createMatrixCalls(createUniformMatrix(10, 0), { contextTags: ['afterSweep'] }),
  });
  await openSection('Breakdown');
  expect(screen.getByText('Your clearest strength is calling after a sweep.')).toBeOnTheScreen();
});

test('the breakdown says that simulated markets contain no ICT logic', async () => {
  await renderScore({ calls: createMatrixCalls([[1]]) });
  await openSection('Breakdown');
  expect(screen.getByText(/^Simulated markets contain no ICT logic/)).toBeOnTheScreen();
});
