import { DeviceEventEmitter } from 'react-native';
import { waitForNextTask } from '../../../test/contracts/ContractCase';
import { createAppVisibility, createConnectivity } from './device';

test('observing the network sends no request', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Unexpected request'));

  createConnectivity();
  await waitForNextTask();

  expect(fetchSpy).not.toHaveBeenCalled();
});

test("the app stays visible under one of iOS's prompts", () => {
  const isVisible = createAppVisibility();

  DeviceEventEmitter.emit('appStateDidChange', 'inactive');

  expect(isVisible.getState()).toBe(true);
});
