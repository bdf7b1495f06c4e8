import { createFakeServices } from '../../test/fakeServices';
import { launchRuntime } from '../../test/launchRuntime';
import { prefetchSeries, takeSeries } from './simulatedSeries';

async function launchAndPrefetch() {
  const runtime = await launchRuntime(createFakeServices());
  prefetchSeries(runtime);
  return { runtime, prefetchedSeed: runtime.store.getState().prefetchedSeries.seed };
}

test('a prefetched series is used once', async () => {
  const { runtime, prefetchedSeed } = await launchAndPrefetch();
  expect(takeSeries(runtime, 'nq', 'D').seed).toBe(prefetchedSeed);
  expect(takeSeries(runtime, 'nq', 'D').seed).not.toBe(prefetchedSeed);
});

test.each([
  ['btc', 'D'],
  ['nq', 'W'],
])('a series prefetched for nq D is not used for %s %s', async (marketKey, timeframe) => {
  const { runtime, prefetchedSeed } = await launchAndPrefetch();
  expect(takeSeries(runtime, marketKey, timeframe).seed).not.toBe(prefetchedSeed);
});
