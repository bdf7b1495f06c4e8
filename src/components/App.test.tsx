import { screen } from '@testing-library/react-native';
import { BULL_PRICES, createUniformSetData } from '../../test/candleFixtures';
import { createFakeServices } from '../../test/fakeServices';
import { getButton, pressButton, renderApp, renderAppWithServices } from '../../test/renderApp';

test('a new installation opens the daily Nasdaq-100 drill and hides the splash screen', async () => {
  const { systemUi } = await renderApp();
  expect(
    getButton('Market menu. Nasdaq-100. 1D · Simulated. 30 free calls left'),
  ).toBeOnTheScreen();
  expect(systemUi.hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('a failed launch can be retried', async () => {
  const services = createFakeServices({});
  services.storage.faults = { failsToListKeys: true };
  await renderAppWithServices(services);
  services.storage.faults = {};
  await pressButton('Try again');
  expect(getButton('Flat')).toBeEnabled();
});

test('the error boundary returns to the drill on retry', async () => {
  jest.mocked(console.error).mockImplementation(() => {});
  const services = createFakeServices({});
  services.systemUi.setAppearance.mockImplementationOnce(() => {
    throw new Error('setAppearance failed');
  });
  await renderAppWithServices(services);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(getButton('Flat')).toBeEnabled();
});

test('a failed write shows an error toast and keeps the reveal', async () => {
  const { storage } = await renderApp(createUniformSetData(BULL_PRICES));
  storage.faults = { remainingWriteCount: 0 };
  await pressButton('Expand bullish');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  expect(screen.getByText('Right. It expanded bullish')).toBeOnTheScreen();
});

test('an invalid record is reported to the user', async () => {
  const services = createFakeServices({});
  services.storage.entries.set('settings', '{');
  await renderAppWithServices(services);
  expect(screen.getByRole('alert')).toHaveTextContent(/damaged and has been set aside/);
});

test('candles that failed to load open on retry', async () => {
  const services = createFakeServices(createUniformSetData(BULL_PRICES));
  services.storage.faults = { unreadablePrefix: 'set-candles/' };
  await renderAppWithServices(services);
  services.storage.faults = {};
  await pressButton('Try again');
  expect(screen.getByRole('img', { name: /opens at 100.00/ })).toBeOnTheScreen();
});
