import { z } from 'zod';
import { recordSchema, type SettingsDefinition } from '../collectionDefinition';
import type { SettingsValues } from '../settings';

/** `KeyboardEvent.key` values that the user has assigned. They override the standard keys. */
const pedalSettingsSchema = recordSchema.extend({
  forwardKey: z.string().nullable(),
  backKey: z.string().nullable(),
});
type PedalSettingsRecord = z.infer<typeof pedalSettingsSchema>;
export type PedalSettings = SettingsValues<PedalSettingsRecord>;

export const PEDAL_SETTINGS: SettingsDefinition<PedalSettingsRecord> = {
  name: 'pedalSettings',
  schema: pedalSettingsSchema,
  defaults: { forwardKey: null, backKey: null },
};
