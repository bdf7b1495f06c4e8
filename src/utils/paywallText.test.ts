import { createDemoCall } from '../../dev/demoData';
import { DEFAULT_ENTITLEMENT } from './entitlement';
import { describeTrial } from './paywallText';

test.each([
  [0, [], 'You have 30 free calls left. One purchase removes the limit for good.'],
  [29, [true, true, false], 'You have 1 free call left. Your 67% accuracy carries over.'],
  [
    30,
    [false, true, true, true],
    'You’ve used your 30 free calls. Your 75% accuracy and streak of 3 carry over.',
  ],
])('describes %i used calls with the results %j', (freeCallsUsed, results, expectedText) => {
  const calls = results.map((isCorrect, callIndex) =>
    createDemoCall(callIndex, { guess: isCorrect ? 'bull' : 'flat' }),
  );
  expect(describeTrial({ ...DEFAULT_ENTITLEMENT, freeCallsUsed }, [{ index: 0, calls }])).toBe(
    expectedText,
  );
});
