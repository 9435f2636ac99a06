import { ViewerClient } from './ViewerClient';

function connectClient() {
  const client = new ViewerClient();
  const postMessage = jest.fn();
  client.hostCallbacks.onConnect({ postMessage, focus: jest.fn() });
  return { client, postMessage, receiveMessage: client.hostCallbacks.onMessage };
}

test('a command waits for the handshake', () => {
  const { client, postMessage, receiveMessage } = connectClient();
  client.postCommand('hideView', {});
  expect(postMessage).not.toHaveBeenCalled();
  receiveMessage({ type: 'ready' });
  expect(postMessage.mock.calls).toEqual([[{ requestId: 1, name: 'hideView', params: {} }]]);
});

test('a result of the wrong shape rejects its command', async () => {
  const { client, receiveMessage } = connectClient();
  const outline = client.sendCommand('getOutline', { documentId: 'a' });
  receiveMessage({ type: 'result', requestId: 1, result: 'not an outline' });
  await expect(outline).rejects.toThrow(/expected array/);
});

test.each([
  null,
  'text',
  { type: 'event', event: { type: 'externalLinkPressed', url: 'javascript:void 0' } },
])('the invalid message %j is dropped', (message) => {
  const { client, receiveMessage } = connectClient();
  const onEvent = jest.fn();
  client.subscribeToEvents(onEvent);
  receiveMessage(message);
  expect(onEvent).not.toHaveBeenCalled();
});

test('a second handshake rejects the unanswered commands', async () => {
  const { client, receiveMessage } = connectClient();
  receiveMessage({ type: 'ready' });
  const command = client.sendCommand('hideView', {});
  receiveMessage({ type: 'ready' });
  await expect(command).rejects.toMatchObject({ code: 'terminated' });
});
