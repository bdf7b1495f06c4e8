import type { BillingScript } from '../billing.fake';
import { openTab, pressButton } from '../browser/previewPage';
import { playDemoSession } from '../demoSession';
import { defineScreenshot } from './defineScreenshot';

const BUY_LABEL = /^Unlock for/;
const UNRESPONSIVE_DELAY_MS = 60_000;

interface PaywallScenario {
  billingScript?: Partial<BillingScript>;
  /** The paywall button to press. */
  buttonLabel?: string | RegExp;
  expectedText: string | RegExp;
  isTransient?: boolean;
}

/** Captures the paywall that the 31st call opens. */
function definePaywallScreenshot(
  name: string,
  { billingScript = {}, buttonLabel, expectedText, isTransient }: PaywallScenario,
): void {
  defineScreenshot(`paywall-${name}`, {
    data: { ...playDemoSession({ callCount: 30, skill: 0.4 }), entitlement: { freeCallsUsed: 30 } },
    setup: { billingScript },
    isTransient,
    async prepare(page) {
      await pressButton(page, 'Flat');
      if (buttonLabel) await pressButton(page, buttonLabel);
      await page.getByText(expectedText).waitFor();
    },
  });
}

definePaywallScreenshot('offer', { expectedText: BUY_LABEL });
definePaywallScreenshot('price-loading', {
  billingScript: { delaysMs: { getPrice: UNRESPONSIVE_DELAY_MS } },
  expectedText: 'Getting the price',
  isTransient: true,
});
definePaywallScreenshot('price-unavailable', {
  billingScript: { isUnreachable: true },
  expectedText: 'Try again',
  isTransient: true,
});
definePaywallScreenshot('buying', {
  billingScript: { delaysMs: { buyUnlock: UNRESPONSIVE_DELAY_MS } },
  buttonLabel: BUY_LABEL,
  expectedText: 'Waiting for the store',
  isTransient: true,
});
definePaywallScreenshot('restoring', {
  billingScript: { delaysMs: { restore: UNRESPONSIVE_DELAY_MS } },
  buttonLabel: 'Restore purchases',
  expectedText: 'Restoring',
  isTransient: true,
});
definePaywallScreenshot('cancelled', {
  billingScript: { purchaseOutcome: 'cancelled' },
  buttonLabel: BUY_LABEL,
  expectedText: 'Purchase cancelled',
});
definePaywallScreenshot('pending', {
  billingScript: { purchaseOutcome: 'pending' },
  buttonLabel: BUY_LABEL,
  expectedText: 'Waiting for approval',
});
definePaywallScreenshot('failed', {
  billingScript: { purchaseOutcome: 'failed' },
  buttonLabel: BUY_LABEL,
  expectedText: 'Store unavailable',
  isTransient: true,
});
definePaywallScreenshot('nothing-to-restore', {
  buttonLabel: 'Restore purchases',
  expectedText: 'Nothing to restore',
  isTransient: true,
});
definePaywallScreenshot('unlocked', {
  buttonLabel: BUY_LABEL,
  expectedText: 'Wickcall is unlocked',
});

defineScreenshot('paywall-from-settings', {
  setup: { billingScript: { price: '1.299,00 TL' } },
  async prepare(page) {
    await openTab(page, 'Settings');
    await pressButton(page, 'Unlock');
    await page.getByText(BUY_LABEL).waitFor();
  },
});
