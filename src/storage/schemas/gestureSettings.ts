import { z } from 'zod';
import { recordSchema, type SettingsDefinition } from '../collectionDefinition';
import type { SettingsValues } from '../settings';

const gestureSchema = z.enum([
  'rightWink',
  'leftWink',
  'mouthOpen',
  'mouthRight',
  'mouthLeft',
  'headTiltRight',
  'headTiltLeft',
  'browRaise',
]);
export type Gesture = z.infer<typeof gestureSchema>;
export const GESTURES = gestureSchema.options;

export const gestureChoiceSchema = z.enum([...GESTURES, 'none']);
export type GestureChoice = z.infer<typeof gestureChoiceSchema>;

export function mapGestures<Value>(getValue: (gesture: Gesture) => Value): Record<Gesture, Value> {
  const entries = GESTURES.map((gesture) => [gesture, getValue(gesture)]);
  return Object.fromEntries(entries) as Record<Gesture, Value>;
}

export const SETTING_RANGES = {
  sensitivity: { min: 1, max: 10 },
  holdMs: { min: 100, max: 800 },
  cooldownMs: { min: 500, max: 3000 },
  scrollStepPct: { min: 25, max: 100 },
};

function createRangeSchema({ min, max }: { min: number; max: number }) {
  return z.int().min(min).max(max);
}

/** Returns the reason, for the user, why the two gestures cannot be saved together. */
export function getGesturePairError(pair: {
  forwardGesture: GestureChoice;
  backGesture: GestureChoice;
}): string | null {
  if (pair.forwardGesture !== pair.backGesture) return null;
  return pair.forwardGesture === 'none'
    ? 'Choose a gesture for Forward or Back.'
    : 'Forward and Back cannot use the same gesture.';
}

const gestureSettingsSchema = recordSchema
  .extend({
    /** The position of the Gestures switch. */
    isEnabled: z.boolean(),
    forwardGesture: gestureChoiceSchema,
    backGesture: gestureChoiceSchema,
    sensitivity: z.record(gestureSchema, createRangeSchema(SETTING_RANGES.sensitivity)),
    holdMs: createRangeSchema(SETTING_RANGES.holdMs),
    cooldownMs: createRangeSchema(SETTING_RANGES.cooldownMs),
    /** Exchanges left and right, for a camera that mirrors its picture. */
    swapSides: z.boolean(),
    mode: z.enum(['page', 'scroll']),
    scrollStepPct: createRangeSchema(SETTING_RANGES.scrollStepPct),
    fingerDraws: z.boolean(),
  })
  .refine((settings) => !getGesturePairError(settings), 'forwardGesture equals backGesture');
type GestureSettingsRecord = z.infer<typeof gestureSettingsSchema>;
export type GestureSettings = SettingsValues<GestureSettingsRecord>;

export const GESTURE_SETTINGS: SettingsDefinition<GestureSettingsRecord> = {
  name: 'gestureSettings',
  schema: gestureSettingsSchema,
  defaults: {
    isEnabled: false,
    forwardGesture: 'rightWink',
    backGesture: 'leftWink',
    sensitivity: mapGestures(() => 5),
    holdMs: 250,
    cooldownMs: 1000,
    swapSides: false,
    mode: 'page',
    scrollStepPct: 50,
    fingerDraws: false,
  },
};

/** Returns the `scrollStepPct` of a `TurnStep`. */
export function getScrollStepPct(settings: GestureSettings): number | null {
  return settings.mode === 'scroll' ? settings.scrollStepPct : null;
}
