import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createDemoCall } from '../../../dev/demoData';
import { getButton, openTab, pressButton, renderApp, settleApp } from '../../../test/renderApp';

async function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settleApp();
}

describe("Android's back button", () => {
  test('closes a sheet', async () => {
    await renderApp({});
    await pressButton(/^Market menu/);
    await pressBack();
    expect(screen.queryByText('Markets')).toBeNull();
  });

  test('closes a confirmation before it leaves the tab', async () => {
    await renderApp({ calls: [createDemoCall(0)] });
    await openTab('Score');
    await pressButton(/^Reset/);
    await pressBack();
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    expect(screen.getByRole('heading', { name: 'Score' })).toBeOnTheScreen();
  });

  test('leaves Review for Score, and then Score for the drill', async () => {
    await renderApp({ calls: [createDemoCall(0)] });
    await openTab('Score');
    await pressButton(/^Right. Called bullish/);
    await pressBack();
    expect(screen.getByRole('heading', { name: 'Score' })).toBeOnTheScreen();
    await pressBack();
    expect(getButton('Flat')).toBeOnTheScreen();
  });

  test('leaves the Import screen for the drill', async () => {
    await renderApp({});
    await pressButton(/^Market menu/);
    await pressButton('Import a CSV file');
    await pressBack();
    expect(getButton('Flat')).toBeOnTheScreen();
  });
});
