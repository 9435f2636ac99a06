import { act, render } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { GestureHandlerRootView, PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { GesturePointerSurface } from './GesturePointerSurface';

const TOUCHES_DOWN = {
  eventType: 1,
  state: State.BEGAN,
  changedTouches: [{ id: 0, x: 10, y: 20 }],
};
const BEGIN = { oldState: State.UNDETERMINED, state: State.BEGAN };

/** Replays events as the native handler sends them, and returns the reported presses. */
async function replayEvents(...events: object[]): Promise<unknown[]> {
  const presses: unknown[] = [];
  const listener = {
    pressPointer: (sample: unknown) => presses.push(sample),
    movePointer: jest.fn(),
    releasePointer: jest.fn(),
    cancelPointer: jest.fn(),
    turnWheel: jest.fn(),
  };
  render(<GesturePointerSurface listener={listener} />, { wrapper: GestureHandlerRootView });
  await act(() => Promise.resolve());
  const { handlerTag } = getByGestureTestId('pointer-gesture');
  for (const event of events) {
    const eventName = 'oldState' in event ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
    DeviceEventEmitter.emit(eventName, { ...event, handlerTag });
  }
  return presses;
}

test('an Android stylus is recognized from the preceding begin event', async () => {
  const begin = { ...BEGIN, pointerType: PointerType.STYLUS, stylusData: { pressure: 1.2 } };

  expect(await replayEvents(begin, TOUCHES_DOWN)).toEqual([
    { pointerId: 0, x: 10, y: 20, isFinger: false, pressure: 1 },
  ]);
});

test('an Android finger has no pressure', async () => {
  const begin = { ...BEGIN, pointerType: PointerType.TOUCH };

  expect(await replayEvents(begin, TOUCHES_DOWN)).toMatchObject([
    { isFinger: true, pressure: null },
  ]);
});

test('an iOS stylus is recognized from the touch event', async () => {
  const touchesDown = { ...TOUCHES_DOWN, pointerType: PointerType.STYLUS };

  expect(await replayEvents(touchesDown)).toMatchObject([{ isFinger: false }]);
});
