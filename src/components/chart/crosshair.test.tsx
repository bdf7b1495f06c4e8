import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import { createDailyCandles, createDemoSet } from '../../../dev/demoData';
import { pressButton, renderApp } from '../../../test/renderApp';
import { OVERLAY_KINDS } from '../../utils/settings';

// With 26 candles in a chart 390 points wide, the first candle spans x = 6 to 17.
const FIRST_CANDLE_X = 10;
const SECOND_CANDLE_X = 22;
const SLOT_X = 320;

/** Candle i opens at 100 + i. The first visible one is 54, and the hidden one is 80. */
function renderDrill(settings = {}) {
  const candles = createDailyCandles(82, (index) => ({
    o: 100 + index,
    h: 103 + index,
    l: 98 + index,
    c: 101 + index,
  }));
  return renderApp({
    sets: [createDemoSet({}, candles)],
    settings: { contextLen: 26, showDates: false, ...settings },
  });
}

// fireGestureHandler always completes a gesture, so these send the native events one at a time.
function emitGestureEvent(eventName, fields) {
  const { handlerTag } = getByGestureTestId('crosshair');
  act(() => DeviceEventEmitter.emit(eventName, { handlerTag, ...fields }));
}

function changeState(oldState, state, x) {
  emitGestureEvent('onGestureHandlerStateChange', { oldState, state, x });
}

function startDrag(x) {
  changeState(State.UNDETERMINED, State.BEGAN, x);
  changeState(State.BEGAN, State.ACTIVE, x);
}

function moveDrag(x) {
  emitGestureEvent('onGestureHandlerEvent', { state: State.ACTIVE, x });
}

function getReadout() {
  return screen.getByTestId('crosshair-readout');
}

test('a touch shows the prices of the candle under it at once', async () => {
  await renderDrill();
  changeState(State.UNDETERMINED, State.BEGAN, FIRST_CANDLE_X);
  expect(getReadout()).toHaveTextContent('O154.00H157.00L152.00C155.00');
});

test('a drag snaps to the next candle', async () => {
  await renderDrill();
  startDrag(FIRST_CANDLE_X);
  moveDrag(SECOND_CANDLE_X);
  expect(getReadout()).toHaveTextContent(/^O155\.00/);
});

test('the hidden slot shows only its open', async () => {
  await renderDrill();
  startDrag(SLOT_X);
  expect(getReadout()).toHaveTextContent('O180.00');
});

test('the revealed candle shows all its prices', async () => {
  await renderDrill();
  await pressButton('Flat');
  startDrag(SLOT_X);
  expect(getReadout()).toHaveTextContent('O180.00H183.00L178.00C181.00');
});

test('the date appears when dates are shown', async () => {
  await renderDrill({ showDates: true });
  startDrag(FIRST_CANDLE_X);
  expect(getReadout()).toHaveTextContent(/^Sat 26 FebO/);
});

test.each([
  ['release', State.END],
  ['cancellation', State.CANCELLED],
])('%s ends the crosshair', async (_description, state) => {
  await renderDrill();
  startDrag(FIRST_CANDLE_X);
  changeState(State.ACTIVE, state, FIRST_CANDLE_X);
  expect(screen.queryByTestId('crosshair-readout')).toBeNull();
});

test('a drag renders no path of the candles, overlays or grid', async () => {
  await renderDrill({ overlayMode: 'always', overlayKinds: OVERLAY_KINDS });
  const renderPath = jest.spyOn(Path.prototype, 'render');
  startDrag(FIRST_CANDLE_X);
  moveDrag(SLOT_X);
  expect(renderPath).not.toHaveBeenCalled();

  // The spy does observe a render.
  await pressButton('Flat');
  expect(renderPath).toHaveBeenCalled();
  renderPath.mockRestore();
});

test('a move within one candle does not render the readout', async () => {
  await renderDrill();
  startDrag(FIRST_CANDLE_X);
  const previousProps = getReadout().props;
  moveDrag(FIRST_CANDLE_X + 1);
  expect(getReadout().props).toBe(previousProps);
});
