import { fireEvent, screen } from '@testing-library/react-native';
import {
  BUY_LABEL,
  deactivateApp,
  LIMIT_REACHED_DATA,
  readStoredEntitlement,
  renderAppWithStore,
  renderPaywall,
} from '../../../test/purchaseFixtures';
import { advanceTime, getButton, pressButton, restartApp } from '../../../test/renderApp';
import { readStoredCalls } from '../../../test/storedData';

const UNAVAILABLE_MESSAGE = 'Store unavailable, try later';
const UNLOCKED_TITLE = 'Wickcall is unlocked';

describe('free limit', () => {
  test('the 30th call is revealed and followed by the next candle', async () => {
    await renderAppWithStore({}, { ...LIMIT_REACHED_DATA, entitlement: { freeCallsUsed: 29 } });
    await pressButton('Expand bullish');
    expect(screen.getByText('Right. It expanded bullish')).toBeOnTheScreen();
    await pressButton('Next candle');
    expect(screen.getByText('Review-only mode')).toBeOnTheScreen();
  });

  test('the 31st attempt opens the paywall and records nothing', async () => {
    const { storage } = await renderAppWithStore({});
    const expectedEntries = new Map(storage.entries);
    await pressButton('Flat');
    expect(screen.getByText('Keep drilling')).toBeOnTheScreen();
    expect(storage.entries).toEqual(expectedEntries);
  });

  test('closing the paywall leaves review-only mode, which reopens it', async () => {
    await renderPaywall();
    await pressButton('Close');
    expect(screen.getByText('Review-only mode')).toBeOnTheScreen();
    await pressButton('Unlock');
    expect(getButton(BUY_LABEL)).toBeEnabled();
  });
});

describe('offer', () => {
  test('names the record and the devices that the unlock carries to', async () => {
    await renderPaywall();
    expect(screen.getByText(/Your 13% accuracy and streak of 4 carry over/)).toBeOnTheScreen();
    expect(screen.getByText(/other devices on the same store account/)).toBeOnTheScreen();
  });

  test('cannot be bought until the localized price has loaded', async () => {
    await renderPaywall({ price: '10,99 €', delaysMs: { getPrice: 2000 } });
    expect(getButton('Getting the price…')).toBeDisabled();
    await advanceTime(2000);
    expect(getButton('Unlock for 10,99 €')).toBeEnabled();
  });

  test('an unavailable price can be retried', async () => {
    const { billing } = await renderPaywall({ isUnreachable: true });
    expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE_MESSAGE);
    billing.script.isUnreachable = false;
    await pressButton('Try again');
    expect(getButton(BUY_LABEL)).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a slow price request times out', async () => {
    await renderPaywall({ delaysMs: { getPrice: 60_000 } });
    await advanceTime(15_000);
    expect(screen.getByText('Couldn’t get the price')).toBeOnTheScreen();
  });

  test('a price request that fails after the paywall has closed shows no error', async () => {
    await renderPaywall({ isUnreachable: true, delaysMs: { getPrice: 2000 } });
    await pressButton('Close');
    await advanceTime(2000);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('purchase', () => {
  test('keeps the streak of 4 and allows calls', async () => {
    const { storage } = await renderPaywall();
    await pressButton(BUY_LABEL);
    await pressButton('Continue');
    expect(screen.getByText('4 in a row')).toBeOnTheScreen();
    await pressButton('Expand bullish');
    expect(readStoredCalls(storage)).toEqual([...LIMIT_REACHED_DATA.calls, expect.anything()]);
  });

  test('survives an offline restart', async () => {
    const services = await renderPaywall();
    await pressButton(BUY_LABEL);
    services.billing.script.isUnreachable = true;
    await restartApp(services);
    await pressButton('Expand bullish');
    expect(screen.getByText('Right. It expanded bullish')).toBeOnTheScreen();
  });

  test('a double tap sends one request', async () => {
    const { billing } = await renderPaywall({ delaysMs: { buyUnlock: 2000 } });
    const buyUnlock = jest.spyOn(billing, 'buyUnlock');
    const button = getButton(BUY_LABEL);
    fireEvent.press(button);
    fireEvent.press(button);
    expect(buyUnlock).toHaveBeenCalledTimes(1);
  });

  test('a cancellation is noted without an error', async () => {
    await renderPaywall({ purchaseOutcome: 'cancelled' });
    await pressButton(BUY_LABEL);
    expect(screen.getByText('Purchase cancelled')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the next paywall does not repeat the cancellation', async () => {
    await renderPaywall({ purchaseOutcome: 'cancelled' });
    await pressButton(BUY_LABEL);
    await pressButton('Close');
    await pressButton('Unlock');
    expect(screen.queryByText('Purchase cancelled')).toBeNull();
  });

  test.each([
    ['refuses', { purchaseOutcome: 'failed' }],
    ['is unreachable', { isUnreachable: true }],
  ])('a store that %s shows an error and changes no stored data', async (_, script) => {
    const { billing, storage } = await renderPaywall();
    const expectedEntries = new Map(storage.entries);
    Object.assign(billing.script, script);
    await pressButton(BUY_LABEL);
    expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE_MESSAGE);
    expect(screen.getByText('Purchase not completed')).toBeOnTheScreen();
    expect(storage.entries).toEqual(expectedEntries);
  });
});

describe('timeout', () => {
  test('a slow store is busy for 15 seconds and then unavailable', async () => {
    await renderPaywall({ delaysMs: { buyUnlock: 60_000 } });
    fireEvent.press(getButton(BUY_LABEL));
    await advanceTime(14_999);
    expect(getButton('Waiting for the store…')).toBeBusy();
    expect(getButton('Restore purchases')).toBeDisabled();
    await advanceTime(1);
    expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE_MESSAGE);
    expect(getButton(BUY_LABEL)).toBeEnabled();
  });

  test('40 seconds in the payment sheet end in a purchase without an error', async () => {
    const services = await renderPaywall({ delaysMs: { buyUnlock: 42_000 } });
    await pressButton(BUY_LABEL);
    await deactivateApp(services, 40_000);
    expect(getButton('Waiting for the store…')).toBeBusy();
    await advanceTime(2000);
    expect(screen.getByText(UNLOCKED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a success after the timeout unlocks and removes the error', async () => {
    await renderPaywall({ delaysMs: { buyUnlock: 17_000 } });
    await pressButton(BUY_LABEL);
    await advanceTime(17_000);
    expect(screen.getByText(UNLOCKED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a request that times out after the unlock shows no error', async () => {
    const services = await renderPaywall({ delaysMs: { buyUnlock: 60_000 } });
    await pressButton(BUY_LABEL);
    services.billing.script.isOwned = true;
    await deactivateApp(services);
    await advanceTime(15_000);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('restore', () => {
  test('unlocks if the store account owns the unlock', async () => {
    const services = await renderPaywall();
    services.billing.script.isOwned = true;
    await pressButton('Restore purchases');
    expect(screen.getByText(UNLOCKED_TITLE)).toBeOnTheScreen();
    expect(readStoredEntitlement(services).unlocked).toBe(true);
  });

  test('says so if there is nothing to restore', async () => {
    await renderPaywall();
    await pressButton('Restore purchases');
    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing to restore/);
    expect(getButton(BUY_LABEL)).toBeEnabled();
  });

  test('reports an unreachable store as unavailable', async () => {
    const { billing } = await renderPaywall();
    billing.script.isUnreachable = true;
    await pressButton('Restore purchases');
    expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE_MESSAGE);
  });

  test('a success after the timeout unlocks and removes the error', async () => {
    const { billing } = await renderPaywall({ delaysMs: { restore: 17_000 } });
    billing.script.isOwned = true;
    await pressButton('Restore purchases');
    await advanceTime(17_000);
    expect(screen.getByText(UNLOCKED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps the notice of a pending payment', async () => {
    await renderPaywall({ purchaseOutcome: 'pending' });
    await pressButton(BUY_LABEL);
    await pressButton('Restore purchases');
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });
});
