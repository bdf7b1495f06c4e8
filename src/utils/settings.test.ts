import { settingsSchema } from './settings';

test('settings stored without the overlay fields keep every value and gain the defaults', () => {
  const storedSettings = {
    threshold: 2.5,
    contextLen: 80,
    showDates: false,
    appearance: 'dark',
    currentTimeframe: 'W',
    currentSourceId: 'wti',
    lastSourceIdByTimeframe: { D: 'btc' },
    isIntroDismissed: true,
  };
  expect(settingsSchema.parse(storedSettings)).toEqual({
    ...storedSettings,
    overlayMode: 'afterCall',
    overlayKinds: ['fairValueGaps', 'liquidity'],
  });
});
