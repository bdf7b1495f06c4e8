import { screen } from '@testing-library/react-native';
import { createDailyCandles, createDemoFile } from '../../dev/demoData';
import { playDemoSession } from '../../dev/demoSession';
import { BULL_PRICES } from '../../test/candleFixtures';
import { openTab, pressButton, renderApp } from '../../test/renderApp';

const DATA = {
  ...playDemoSession({ callCount: 12 }),
  files: [
    createDemoFile(
      {},
      createDailyCandles(30, () => BULL_PRICES),
    ),
  ],
};

const STEPS_BY_SCREEN = {
  Drill: [],
  Reveal: [() => pressButton('Flat')],
  Markets: [() => pressButton(/^Market menu/)],
  Overlays: [() => pressButton(/overlays/i)],
  Imports: [() => pressButton(/^Market menu/), () => pressButton(/^Import/)],
  Score: [() => openTab('Score')],
  Review: [() => openTab('Score'), () => pressButton(/Called.*11 min ago/)],
  Settings: [() => openTab('Settings')],
  Paywall: [() => openTab('Settings'), () => pressButton(/^Unlock/)],
};

function findPressableViews() {
  return screen.root.findAll(
    (node) => typeof node.type === 'string' && node.props.onClick && node.props.accessible,
  );
}

describe.each(Object.entries(STEPS_BY_SCREEN))('%s', (_screenName, steps) => {
  test('every control has a role and a name', async () => {
    await renderApp(DATA);
    for (const performStep of steps) await performStep();
    const views = findPressableViews();
    expect(views.length).toBeGreaterThan(3);
    for (const view of views) {
      const hasText = view.findAll((node) => node.type === 'Text').length > 0;
      expect(view.props.role ?? view.props.accessibilityRole).toBeDefined();
      expect(Boolean(view.props.accessibilityLabel) || hasText).toBe(true);
    }
  });
});

test('an open sheet hides the screen behind it from the screen reader', async () => {
  await renderApp({});
  await pressButton(/^Market menu/);
  expect(screen.queryByRole('button', { name: 'Flat' })).toBeNull();
});

test("the chart's spoken summary gives the range and the open", async () => {
  await renderApp({ files: DATA.files, settings: { currentSourceId: 'file-1' } });
  expect(
    screen.getByRole('img', {
      name: /^Chart of 26 candles between 97.00 and 106.00.*opens at 100.00/,
    }),
  ).toBeOnTheScreen();
});
