import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, restartApp } from '../../../test/renderApp';

const INTRO_TITLE = 'Call the run, not the close';

test('a first launch explains the grading rule', async () => {
  await renderApp();
  expect(screen.getByText(/at least 2× as far above the open/)).toBeOnTheScreen();
});

test('the dismissed introduction stays dismissed after a restart', async () => {
  const services = await renderApp();
  await pressButton('Dismiss introduction');
  await restartApp(services);
  expect(screen.queryByText(INTRO_TITLE)).toBeNull();
});

test('the introduction does not cover the first reveal', async () => {
  await renderApp();
  await pressButton('Flat');
  expect(screen.queryByText(INTRO_TITLE)).toBeNull();
});
