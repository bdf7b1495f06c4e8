import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { BillingScript } from '../dev/billing.fake';
import { createDemoCall, type DemoData } from '../dev/demoData';
import { BULL_PRICES, createUniformSetData } from './candleFixtures';
import { createFakeServices, type FakeServices } from './fakeServices';
import { advanceTime, pressButton, renderAppWithServices, settleApp } from './renderApp';
import { readStoredRecord } from './storedData';

export const BUY_LABEL = 'Unlock for $9.99';

/** 30 used calls, of which the last 4 were right. Every remaining candle is bullish. */
export const LIMIT_REACHED_DATA: DemoData = {
  ...createUniformSetData(BULL_PRICES),
  entitlement: { freeCallsUsed: 30 },
  calls: Array.from({ length: 30 }, (_, callIndex) =>
    createDemoCall(callIndex, { guess: callIndex < 26 ? 'flat' : 'bull' }),
  ),
};

export function renderAppWithStore(script: Partial<BillingScript>, data = LIMIT_REACHED_DATA) {
  const services = createFakeServices(data);
  Object.assign(services.billing.script, script);
  return renderAppWithServices(services);
}

/** Opens the paywall with a 31st call. */
export async function renderPaywall(script: Partial<BillingScript> = {}) {
  const services = await renderAppWithStore(script);
  await pressButton('Flat');
  return services;
}

/** Leaves the active state for `durationMs`, as the platform's payment sheet does. */
export async function deactivateApp({ lifecycle }: FakeServices, durationMs = 0) {
  act(() => lifecycle.setState(Platform.OS === 'ios' ? 'inactive' : 'background'));
  await advanceTime(durationMs);
  act(() => lifecycle.setState('active'));
  await settleApp();
}

export function readStoredEntitlement({ storage }: FakeServices) {
  return readStoredRecord(storage, 'entitlement');
}
