import { range } from 'd3-array';
import * as fc from 'fast-check';
import { createDemoCall } from '../../dev/demoData';
import { listPageCalls } from './callFilter';

test('a page contains its call and does not exceed the page length', () => {
  const calls = range(23).map((index) => createDemoCall(index));
  fc.assert(
    fc.property(fc.nat(22), fc.integer({ min: 1, max: 30 }), (callIndex, pageLength) => {
      const pageCalls = listPageCalls(calls, callIndex, pageLength);
      expect(pageCalls).toContain(calls[callIndex]);
      expect(pageCalls.length).toBeLessThanOrEqual(pageLength);
    }),
  );
});
