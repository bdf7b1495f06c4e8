import { pressButton } from '../browser/previewPage';
import { playDemoSession } from '../demoSession';
import { defineScreenshot } from './defineScreenshot';

defineScreenshot('markets-daily', {
  data: playDemoSession({ callCount: 12 }),
  prepare: (page) => pressButton(page, /^Market menu/),
});

defineScreenshot('markets-weekly', {
  data: { settings: { currentTimeframe: 'W', currentSourceId: 'eurusd' } },
  async prepare(page) {
    await pressButton(page, 'Flat');
    await pressButton(page, /^Market menu/);
  },
});

defineScreenshot('error-write-failed', {
  data: playDemoSession({ callCount: 12 }),
  setup: { storageFaults: { remainingWriteCount: 0 } },
  isTransient: true,
  prepare: (page) => pressButton(page, 'Flat'),
});

defineScreenshot('error-launch', {
  setup: { storageFaults: { failsToListKeys: true } },
  prepare: (page) => page.getByText('Try again').waitFor(),
});

defineScreenshot('error-boundary', {
  setup: { failsToRender: true },
  prepare: (page) => page.getByText('Something went wrong').waitFor(),
});
