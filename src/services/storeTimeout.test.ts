import * as fc from 'fast-check';
import { createFakeLifecycle } from '../../test/fakeLifecycle';
import { applyStoreTimeout, STORE_TIMEOUT_MS } from './storeTimeout';

beforeEach(() => jest.useFakeTimers());

const periodArbitrary = fc.record({
  state: fc.constantFrom('active', 'inactive', 'background'),
  durationMs: fc.integer({ min: 1, max: 20 }).map((stepCount) => stepCount * 500),
});

test('a request times out exactly when the active periods add up to the timeout', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(periodArbitrary, { size: 'medium' }), async (periods) => {
      const lifecycle = createFakeLifecycle();
      const handleTimeout = jest.fn();
      applyStoreTimeout(new Promise(() => {}), lifecycle).catch(handleTimeout);

      let activeMs = 0;
      for (const { state, durationMs } of periods) {
        lifecycle.setState(state);
        await jest.advanceTimersByTimeAsync(durationMs);
        if (state === 'active') activeMs += durationMs;
        expect(handleTimeout).toHaveBeenCalledTimes(activeMs >= STORE_TIMEOUT_MS ? 1 : 0);
      }
    }),
    { numRuns: 40 },
  );
});

test('a rejected request keeps its error', async () => {
  const error = new Error('request failed');
  await expect(applyStoreTimeout(Promise.reject(error), createFakeLifecycle())).rejects.toBe(error);
});

test('a settled request leaves no timer or listener', async () => {
  jest.clearAllTimers();
  const lifecycle = createFakeLifecycle();
  await applyStoreTimeout(Promise.resolve(), lifecycle);
  expect([jest.getTimerCount(), lifecycle.listeners.size]).toEqual([0, 0]);
});
