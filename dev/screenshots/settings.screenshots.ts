import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../browser/previewPage';
import type { DemoData } from '../demoData';
import { defineScreenshot } from './defineScreenshot';

const trialData: DemoData = { entitlement: { freeCallsUsed: 12 } };

function openSettingsAndPress(...labels: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    await openTab(page, 'Settings');
    for (const label of labels) await pressButton(page, label);
  };
}

defineScreenshot('settings-trial', { data: trialData, prepare: openSettingsAndPress() });
defineScreenshot('settings-limit-reached', {
  data: { entitlement: { freeCallsUsed: 30 }, settings: { showDates: false, threshold: 2.5 } },
  prepare: openSettingsAndPress(),
});
defineScreenshot('settings-unlocked', {
  data: { entitlement: { unlocked: true } },
  prepare: openSettingsAndPress(),
});
defineScreenshot('settings-restoring', {
  data: trialData,
  setup: { billingScript: { delaysMs: { restore: 60_000 } } },
  isTransient: true,
  prepare: openSettingsAndPress('Restore purchases'),
});
defineScreenshot('settings-pending', {
  data: trialData,
  setup: { billingScript: { purchaseOutcome: 'pending' } },
  prepare: openSettingsAndPress('Unlock', /^Unlock for/, 'Close'),
});
defineScreenshot('settings-about', {
  isTransient: true,
  async prepare(page) {
    await openTab(page, 'Settings');
    await page.getByText(/^Wickcall \d/).evaluate((version) => version.scrollIntoView());
  },
});
defineScreenshot('settings-credits', { prepare: openSettingsAndPress('Data and credits') });
defineScreenshot('settings-privacy', { prepare: openSettingsAndPress('Privacy policy') });
