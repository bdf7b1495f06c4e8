import type { Page } from '@playwright/test';
import { SET_CANDLES_PREFIX } from '../../src/services/storage/storageKeys';
import { openTab } from '../browser/previewPage';
import { createDemoCall } from '../demoData';
import { playDemoSession } from '../demoSession';
import { defineScreenshot } from './defineScreenshot';

const session = playDemoSession({ callCount: 24 });

function openLatestCallAt(text: string | RegExp): (page: Page) => Promise<void> {
  return async (page) => {
    await openTab(page, 'Score');
    await page
      .getByRole('button', { name: /^(Right|Wrong)\. Called/ })
      .first()
      .click();
    await page.getByText(text).waitFor();
  };
}

function filterMissesAt(text: string | RegExp): (page: Page) => Promise<void> {
  return async (page) => {
    await openLatestCallAt('Graded at')(page);
    await page.getByRole('switch', { name: 'Misses only' }).click();
    await page.getByText(text).waitFor();
  };
}

defineScreenshot('review', { data: session, prepare: openLatestCallAt('Call 24 of 24') });
defineScreenshot('review-misses', {
  data: playDemoSession({ callCount: 24, marketKey: 'btc', timeframe: 'H4' }),
  prepare: filterMissesAt(/^Miss \d/),
});
defineScreenshot('review-no-misses', {
  data: playDemoSession({ callCount: 3, skill: 1 }),
  prepare: filterMissesAt('No misses'),
});

defineScreenshot('review-deleted-file', {
  data: {
    calls: [
      ...session.calls,
      createDemoCall(80, {
        sourceId: 'file-1',
        sourceName: 'CME_MINI_NQ1!, 240 - exported from my second chart layout (3).csv',
        timeframe: 'H4',
        guess: 'flat',
      }),
    ],
  },
  prepare: openLatestCallAt('This file was deleted'),
});
defineScreenshot('review-expired-chart', {
  data: { calls: session.calls },
  prepare: openLatestCallAt('This chart is no longer kept'),
});
defineScreenshot('review-unreadable-chart', {
  data: { ...session, settings: { currentSourceId: 'eurusd', currentTimeframe: 'W' } },
  setup: { storageFaults: { unreadablePrefix: SET_CANDLES_PREFIX } },
  async prepare(page) {
    await openLatestCallAt('Couldn’t load this chart')(page);
    await page.getByRole('alert').click();
  },
});
