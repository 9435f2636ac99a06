import { MemoryKeyValueStore } from '../../../test/support/MemoryKeyValueStore';
import { Database } from '../../storage/Database';
import { DISPLAY_SETTINGS } from '../../storage/schemas/displaySettings';
import { getSettings, updateSettings } from '../../storage/settings';
import { copyDisplayChoices } from './copyDisplayChoices';
import { createStep } from './playingOrder';

test("copies the theme and keeps the target's playing order", async () => {
  const database = await Database.open(new MemoryKeyValueStore());
  const playingOrders = [[0, 1, 0].map(createStep)];
  await updateSettings(database, DISPLAY_SETTINGS, { theme: 'dark' }, 'source');
  await updateSettings(database, DISPLAY_SETTINGS, { playingOrders }, 'target');

  await copyDisplayChoices(database, 'source', ['target']);

  expect(getSettings(database, DISPLAY_SETTINGS, 'target')).toMatchObject({
    theme: 'dark',
    playingOrders,
  });
});
