import { act, screen } from '@testing-library/react-native';
import {
  BUY_LABEL,
  deactivateApp,
  LIMIT_REACHED_DATA,
  readStoredEntitlement,
  renderAppWithStore,
  renderPaywall,
} from '../../../test/purchaseFixtures';
import { getButton, pressButton, restartApp, settleApp } from '../../../test/renderApp';

const CALL_PROMPT = 'How will it expand off the open?';

test('a purchase that completed while the app was closed unlocks silently at launch', async () => {
  const services = await renderPaywall({ purchaseOutcome: 'pending' });
  await pressButton(BUY_LABEL);
  services.billing.script.isOwned = true;
  await restartApp(services);
  expect(screen.getByText(CALL_PROMPT)).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a purchase on another device unlocks on the return to the foreground', async () => {
  const services = await renderAppWithStore({});
  services.billing.script.isOwned = true;
  await deactivateApp(services);
  expect(readStoredEntitlement(services)).toEqual({
    unlocked: true,
    freeCallsUsed: 30,
    lastVerifiedAt: expect.any(String),
  });
});

test('a pending payment unlocks only when it is approved', async () => {
  const { billing } = await renderPaywall({ purchaseOutcome: 'pending' });
  await pressButton(BUY_LABEL);
  await pressButton('Close');
  expect(screen.getByText('Review-only mode')).toBeOnTheScreen();
  act(() => billing.completePurchase());
  await settleApp();
  expect(screen.getByRole('alert')).toHaveTextContent('Wickcall is unlocked');
  expect(screen.getByText(CALL_PROMPT)).toBeOnTheScreen();
});

test.each([
  ['is unreachable', { isUnreachable: true }],
  ['has no record of the purchase', { isOwned: false }],
])('a launch stays unlocked and silent if the store %s', async (_, script) => {
  await renderAppWithStore(script, {
    ...LIMIT_REACHED_DATA,
    entitlement: { unlocked: true, freeCallsUsed: 30 },
  });
  expect(screen.getByText(CALL_PROMPT)).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a slow ownership check does not delay the drill', async () => {
  await renderAppWithStore({ delaysMs: { isOwned: 60_000 } }, {});
  expect(getButton('Flat')).toBeEnabled();
});

test('a failed acknowledgement is retried on the return to the foreground', async () => {
  const services = await renderPaywall();
  jest.spyOn(services.billing, 'finishPurchases').mockRejectedValueOnce(new Error('offline'));
  await pressButton(BUY_LABEL);
  expect(services.billing.isAcknowledged).toBe(false);
  await deactivateApp(services);
  expect(services.billing.isAcknowledged).toBe(true);
});

test('a purchase is not acknowledged until the unlock is stored', async () => {
  const services = await renderPaywall();
  services.storage.faults = { remainingWriteCount: 0 };
  await pressButton(BUY_LABEL);
  expect(services.billing.isAcknowledged).toBe(false);
  services.storage.faults = {};
  await deactivateApp(services);
  expect(readStoredEntitlement(services).unlocked).toBe(true);
  expect(services.billing.isAcknowledged).toBe(true);
});
