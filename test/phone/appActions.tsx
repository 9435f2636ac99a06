import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createPhoneServices } from '../../src/adapters/phone/createPhoneServices';
import { createApp } from '../../src/app/createApp';
import { waitForNextTask } from '../contracts/ContractCase';
import type { PhoneDevice } from './PhoneDevice';
import { PAGE_COUNT } from './ScriptedViewerPage';

/** Launches the app as "Open with" does for a score named Sonata, and waits for the import. */
export async function launchWithScore(
  device: PhoneDevice,
  App = createApp(createPhoneServices()),
): Promise<void> {
  device.sendFiles([{ name: 'Sonata.pdf', text: '%PDF-1.7' }]);
  // A string outside <Text> is harmless in a browser, but an error on a phone.
  render(<App />, { unstable_validateStringsRenderedWithinText: true });
  await screen.findByText('Sonata');
}

/** Runs `action`, and renders the results of the promises that it settles. */
export function performAction(action: () => void): Promise<void> {
  return act(() => {
    action();
    return waitForNextTask();
  });
}

/** Presses the topmost control that has `name` as its label or its text. */
export async function pressControl(name: string): Promise<void> {
  const control = (await screen.findAllByRole(/button|switch|tab/, { name })).at(-1);
  if (control) await performAction(() => fireEvent.press(control));
}

export async function expectPage(pageNumber: number): Promise<void> {
  expect(await screen.findByText(`Page ${pageNumber} of ${PAGE_COUNT}`)).toBeOnTheScreen();
}
