import type { Page } from '@playwright/test';
import type { Call } from '../../src/utils/call';
import { openTab, pressButton } from '../browser/previewPage';
import { createDemoCall, type DemoData } from '../demoData';
import { playDemoSession } from '../demoSession';
import { defineScreenshot } from './defineScreenshot';

const LONG_FILE_NAME = 'BINANCE_SHIBUSDT, 240 - exported from my second chart layout (3).csv';

const session = playDemoSession({ callCount: 192 });
const trialSession = playDemoSession({ callCount: 4, skill: 0.4 });

/** Plays a session and attributes its calls to another source. */
function createSourceCalls(callCount: number, seed: number, fields: Partial<Call>): Call[] {
  const { calls } = playDemoSession({ callCount, seed, skill: 0 });
  return calls.map((call) => ({ ...call, ...fields, id: `${seed}:${call.id}` }));
}

const mixedData: DemoData = {
  sets: session.sets,
  calls: [
    ...createSourceCalls(130, 2, { sourceId: 'eurusd', sourceName: 'EUR/USD', timeframe: 'W' }),
    ...createSourceCalls(14, 3, {
      sourceId: 'file-1',
      sourceName: LONG_FILE_NAME,
      timeframe: 'H4',
    }),
    ...session.calls,
  ],
};

function openScoreAt(text: string | RegExp): (page: Page) => Promise<void> {
  return async (page) => {
    await openTab(page, 'Score');
    await page.getByText(text).last().waitFor();
  };
}

function openSectionAt(sectionName: string, text: string): (page: Page) => Promise<void> {
  return async (page) => {
    await openTab(page, 'Score');
    await page.getByRole('tab', { name: sectionName }).click();
    await page.getByText(text, { exact: true }).evaluate((element) => {
      element.style.scrollMarginTop = '72px';
      element.scrollIntoView();
    });
  };
}

defineScreenshot('score', { data: session, prepare: openScoreAt('Above chance') });
defineScreenshot('score-few-calls', { data: trialSession, prepare: openScoreAt('Too early') });
defineScreenshot('score-no-calls', { prepare: openScoreAt('Call a few candles') });

defineScreenshot('score-at-chance-with-repeats', {
  data: {
    calls: playDemoSession({ callCount: 440, skill: 0, seed: 5 }).calls.map((call, index) => ({
      ...call,
      isRepeat: index % 20 === 0,
    })),
  },
  prepare: openScoreAt('repeated calls'),
});

defineScreenshot('score-loading', {
  data: session,
  async prepare(page) {
    // The fake storage resolves with the entry, so a pending promise stalls the read of that chunk.
    await page.addInitScript(() => {
      Object.assign(window.previewSetup?.storageEntries ?? {}, {
        'calls/0': new Promise(() => {}),
      });
    });
    await page.reload();
    await openScoreAt('Loading your calls')(page);
  },
});

defineScreenshot('score-no-calls-in-filter', {
  data: { ...session, settings: { currentSourceId: 'btc' } },
  async prepare(page) {
    await openTab(page, 'Score');
    await pressButton(page, 'Bitcoin');
    await page.getByText('No calls on this market').waitFor();
  },
});

defineScreenshot('score-reset', {
  data: session,
  async prepare(page) {
    await openTab(page, 'Score');
    await pressButton(page, 'Reset');
    await page.getByText('Reset your score?').waitFor();
  },
});

defineScreenshot('score-misses', {
  data: mixedData,
  prepare: openSectionAt('Misses', 'Misses'),
  isTransient: true,
});
defineScreenshot('score-no-misses', {
  data: { calls: [createDemoCall(0), createDemoCall(1)] },
  prepare: openSectionAt('Misses', 'No misses'),
  isTransient: true,
});

for (const [name, data] of [
  ['score-breakdown', mixedData],
  ['score-breakdown-few-calls', trialSession],
] as const) {
  defineScreenshot(name, {
    data,
    prepare: openSectionAt('Breakdown', 'Real vs. simulated'),
    isTransient: true,
  });
  defineScreenshot(`${name}-contexts`, {
    data,
    prepare: openSectionAt('Breakdown', 'By context'),
    isTransient: true,
  });
}
