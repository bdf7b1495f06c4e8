import { DAY_MS, HOUR_MS } from '../durations';
import { describeRejection } from './rejectionText';

test.each([
  [5000, 'under a minute'],
  [HOUR_MS / 4, '15 minutes'],
  [HOUR_MS, '1 hour'],
  [3 * DAY_MS, '3 days'],
  [28 * DAY_MS, '1 month'],
  [91 * DAY_MS, '3 months'],
])('a gap of %i ms reads "%s"', (gapMs, expectedText) => {
  expect(describeRejection({ cause: 'unsupported-timeframe', gapMs }).message).toContain(
    `are ${expectedText} apart`,
  );
});

test('the title names every missing column', () => {
  const rejection = { cause: 'missing-column', missingColumns: ['high', 'low'], headerNames: [] };
  expect(describeRejection(rejection).title).toBe('No High or Low values found');
});

test('a long value from the file is truncated', () => {
  const { message } = describeRejection({ cause: 'unreadable-dates', example: 'x'.repeat(5000) });
  expect(message).toContain(`“${'x'.repeat(32)}…”`);
});
