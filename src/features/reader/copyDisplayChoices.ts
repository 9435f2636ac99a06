import type { Database } from '../../storage/Database';
import { DISPLAY_SETTINGS } from '../../storage/schemas/displaySettings';
import { getSettings } from '../../storage/settings';

/** Gives other documents the layout and paper of one. Their playing orders and splits stay. */
export function copyDisplayChoices(
  database: Database,
  sourceId: string,
  targetIds: string[],
): Promise<void> {
  return database.commitBatch((batch) => {
    const { layout, spreadStep, fit, cropMargins, theme } = getSettings(
      database,
      DISPLAY_SETTINGS,
      sourceId,
    );
    const choices = { layout, spreadStep, fit, cropMargins, theme };
    for (const id of new Set(targetIds)) {
      batch.putRecord(DISPLAY_SETTINGS, {
        ...getSettings(database, DISPLAY_SETTINGS, id),
        ...choices,
        id,
      });
    }
  });
}
