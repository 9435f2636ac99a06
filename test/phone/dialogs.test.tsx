import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { expectPage, launchWithScore, performAction, pressControl } from './appActions';
import { PhoneDevice } from './PhoneDevice';

let device: PhoneDevice;

beforeEach(async () => {
  device = new PhoneDevice('android');
  await launchWithScore(device);
});

async function pressControls(...names: string[]): Promise<void> {
  for (const name of names) await pressControl(name);
}

async function previewIndex(lines: string[]): Promise<void> {
  device.preparePickerSelection([{ name: 'index.csv', text: lines.join('\n') }]);
  await pressControls('More actions for Sonata', 'Tunes', 'Import index');
}

test('Back asks before it discards the input of a dialog', async () => {
  await pressControls('Sonata', 'Repeats and jumps', 'Add page 2');

  await performAction(() => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
  await pressControl('Keep editing');

  expect(screen.getByText('Forward plays 1, 2')).toBeVisible();
});

test('opening a dialog does not announce the toast again', async () => {
  await pressControls('Sonata', 'Bookmark');
  await screen.findByText('Bookmarked');

  await pressControl('Display');

  expect(jest.mocked(AccessibilityInfo).announceForAccessibility.mock.calls).toEqual([
    ['Bookmarked'],
  ]);
});

test('Contents opens on page thumbnails for a PDF without an outline', async () => {
  await pressControls('Sonata', 'Contents');
  const grid = await screen.findByTestId('page-grid');
  await performAction(() => fireEvent(grid, 'layout', { nativeEvent: { layout: { width: 390 } } }));

  await pressControl('Go to page 6');

  await expectPage(6);
});

test('Contents searches a long list of tunes', async () => {
  await previewIndex([...Array.from({ length: 20 }, (_, index) => `Blues ${index},1`), 'Solar,7']);
  await pressControls('Import 21 tunes', 'Blues 0', 'Contents');

  fireEvent.changeText(await screen.findByPlaceholderText('Search by title'), 'sol');
  await pressControl('Solar');

  await expectPage(7);
});

test('turning to the page of one tune sets the offset of an index', async () => {
  await previewIndex(['Oleo,1', 'Solar,3']);

  await pressControls('Solar', 'Next page', 'Use page 4');

  expect(await screen.findByLabelText('Page offset')).toHaveDisplayValue('1');
});
