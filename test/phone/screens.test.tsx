import { screen } from '@testing-library/react-native';
import { launchWithScore, pressControl } from './appActions';
import { PhoneDevice } from './PhoneDevice';

const SCREENS: { controls: string[]; expectedText: string }[] = [
  { controls: ['Import', 'Webpage address'], expectedText: 'Save a webpage' },
  { controls: ['Import', 'Cloud files'], expectedText: 'Cloud is not set up' },
  { controls: ['More actions for Sonata', 'Tunes', 'Add tune'], expectedText: 'First page' },
  { controls: ['Set Lists'], expectedText: 'Create a set list for your next rehearsal.' },
  { controls: ['Web'], expectedText: 'Read any webpage hands-free' },
  { controls: ['Settings', 'Start preview'], expectedText: 'Searching' },
  { controls: ['Settings', 'Guided set-up', 'Start'], expectedText: 'Play or sing as usual' },
  { controls: ['Settings', 'Pedal', 'Assign Forward'], expectedText: 'Press the pedal' },
  { controls: ['Sonata', 'Contents'], expectedText: 'Bookmarks' },
  { controls: ['Sonata', 'Display'], expectedText: 'Crop margins' },
  { controls: ['Sonata', 'Repeats and jumps'], expectedText: 'Record by paging' },
  { controls: ['Sonata', 'Annotate'], expectedText: 'Save' },
];

// The browser tests cover what the screens do. These load them with the libraries' native code.
test.each(SCREENS)('$controls renders without an error', async ({ controls, expectedText }) => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  await launchWithScore(new PhoneDevice('android'));

  for (const name of controls) await pressControl(name);

  expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
  // Lists and tabs update on their own timers, which React reports only in tests.
  expect(
    logError.mock.calls.filter((args) => !String(args).includes('not wrapped in act')),
  ).toEqual([]);
});
