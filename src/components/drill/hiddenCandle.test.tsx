import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { createDailyCandles, createDemoSet } from '../../../dev/demoData';
import {
  createCandlesArbitrary,
  createPricesArbitrary,
  pricesArbitrary,
} from '../../../test/candleFixtures';
import { renderApp } from '../../../test/renderApp';
import { OVERLAY_KINDS } from '../../utils/settings';

const CURSOR = 80;

// React Navigation assigns random route keys.
const ROUTE_KEY = /(Tabs|Drill|Score|Settings)-[\w-]{21}/g;

async function renderBeforeCall(closedCandles, futurePrices) {
  const prices = [...closedCandles, ...futurePrices];
  const candles = createDailyCandles(prices.length, (index) => prices[index]);
  await renderApp({
    sets: [createDemoSet({ cursor: CURSOR }, candles)],
    settings: { contextLen: 80, overlayMode: 'always', overlayKinds: OVERLAY_KINDS },
  });
  const tree = JSON.stringify(screen.toJSON(), (key, value) =>
    key === '_owner' ? undefined : value,
  );
  screen.unmount();
  return tree.replace(ROUTE_KEY, '$1');
}

test('with every overlay on, the screen before a call is independent of the hidden high, low, close and later candles', async () => {
  const futureArbitrary = fc.tuple(createPricesArbitrary(10_000), pricesArbitrary, pricesArbitrary);
  await fc.assert(
    fc.asyncProperty(
      createCandlesArbitrary(CURSOR, CURSOR),
      futureArbitrary,
      futureArbitrary,
      async (closedCandles, firstFuture, secondFuture) => {
        const firstTree = await renderBeforeCall(closedCandles, firstFuture);
        expect(firstTree).toContain('RNSVGPath');
        expect(firstTree).toContain('overlay-label');
        expect(await renderBeforeCall(closedCandles, secondFuture)).toBe(firstTree);
      },
    ),
    { numRuns: 8, endOnFailure: true },
  );
});
