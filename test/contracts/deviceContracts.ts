import type { ReadableStore } from '../../src/core/store';
import { waitForNextTask, type ContractCase } from './ContractCase';

/** Returns the initial state, and the states that a subscriber sees as it turns off and on. */
async function recordStates(
  store: ReadableStore<boolean>,
  setState: (state: boolean) => void,
): Promise<boolean[]> {
  await waitForNextTask();
  const states = [store.getState()];
  store.subscribe(() => states.push(store.getState()));
  setState(false);
  setState(true);
  return states;
}

export const DEVICE_CONTRACT: ContractCase[] = [
  {
    name: 'Connectivity follows the network',
    run: (device) =>
      recordStates(device.services.connectivity, (isOnline) => device.setOnline(isOnline)),
    expected: [true, false, true],
  },
  {
    name: 'AppVisibility follows the app into the background and back',
    run: (device) =>
      recordStates(device.services.appVisibility, (isVisible) => device.setVisible(isVisible)),
    expected: [true, false, true],
  },
  {
    name: 'Haptics plays one tick per call',
    run(device) {
      device.services.haptics.playTick();
      return device.getHapticTickCount();
    },
    expected: 1,
  },
  {
    name: 'WakeLock keeps the screen on until it is released',
    async run(device) {
      device.services.wakeLock.acquire();
      const isOnWhileHeld = device.isScreenKeptOn();
      device.services.wakeLock.release();
      await waitForNextTask();
      return [isOnWhileHeld, device.isScreenKeptOn()];
    },
    expected: [true, false],
  },
  {
    name: 'InstanceLock admits the first instance',
    run: ({ services }) => services.instanceLock.tryAcquire(),
    expected: true,
  },
];
