import { z } from 'zod';
import { recordSchema, type SettingsDefinition } from '../collectionDefinition';
import type { SettingsValues } from '../settings';

const gestureSettingsSchema = recordSchema.extend({
  mode: z.enum(['page', 'scroll']),
  scrollStepPct: z.int().min(25).max(100),
  fingerDraws: z.boolean(),
});
type GestureSettingsRecord = z.infer<typeof gestureSettingsSchema>;
export type GestureSettings = SettingsValues<GestureSettingsRecord>;

export const GESTURE_SETTINGS: SettingsDefinition<GestureSettingsRecord> = {
  name: 'gestureSettings',
  schema: gestureSettingsSchema,
  defaults: { mode: 'page', scrollStepPct: 50, fingerDraws: false },
};

/** Returns the `scrollStepPct` of a `TurnStep`. */
export function getScrollStepPct(settings: GestureSettings): number | null {
  return settings.mode === 'scroll' ? settings.scrollStepPct : null;
}
