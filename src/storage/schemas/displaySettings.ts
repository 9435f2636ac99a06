import { z } from 'zod';
import { fractionSchema } from '../../../ink/pageInk';
import { pageIndexSchema } from '../../../protocol/viewer/documents';
import { fontSizePctSchema, pageFitSchema, pageThemeSchema } from '../../../protocol/viewer/views';
import { recordSchema, type SettingsDefinition } from '../collectionDefinition';
import type { SettingsValues } from '../settings';

const playingStepSchema = z.object({
  pageIndex: pageIndexSchema,
  /** Where the music continues on this page, in fractions of its size. */
  landingMark: z.object({ x: fractionSchema, y: fractionSchema }).nullable(),
});
export type PlayingStep = z.infer<typeof playingStepSchema>;

const displaySettingsSchema = recordSchema.extend({
  layout: z.enum(['single', 'halves', 'spread']),
  spreadStep: z.literal([1, 2]),
  fit: pageFitSchema,
  cropMargins: z.boolean(),
  /** `null` keeps a PDF as printed, and lets an EPUB follow the system's color scheme. */
  theme: pageThemeSchema.nullable(),
  fontSizePct: fontSizePctSchema,
  /** Shows a webpage as an article or a recipe, without its clutter. */
  isReadingView: z.boolean(),
  /** The half-page splits that the user has moved, by page index. */
  splitYByPage: z.record(z.string(), fractionSchema),
  /** One playing order for each piece in the document. Their page ranges do not overlap. */
  playingOrders: z.array(z.array(playingStepSchema).min(1)),
});
export type DisplaySettingsRecord = z.infer<typeof displaySettingsSchema>;
export type DisplaySettings = SettingsValues<DisplaySettingsRecord>;

/** The ID is the document's. */
export const DISPLAY_SETTINGS: SettingsDefinition<DisplaySettingsRecord> = {
  name: 'displaySettings',
  schema: displaySettingsSchema,
  defaults: {
    layout: 'single',
    spreadStep: 2,
    fit: 'page',
    cropMargins: false,
    theme: null,
    fontSizePct: 100,
    isReadingView: false,
    splitYByPage: {},
    playingOrders: [],
  },
};
