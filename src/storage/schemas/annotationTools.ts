import { z } from 'zod';
import { inkColorSchema, stampNameSchema } from '../../../ink/pageInk';
import { recordSchema, type SettingsDefinition } from '../collectionDefinition';
import type { SettingsValues } from '../settings';

export const PEN_COLORS = {
  Black: '#1c1c1c',
  Red: '#c71c18',
  Blue: '#1553d1',
  Green: '#14772f',
  Purple: '#8a24b8',
};

export const HIGHLIGHTER_COLORS = {
  Yellow: '#ffd400',
  Orange: '#ff8a1f',
  Pink: '#ff4fa3',
  Blue: '#2bb1ff',
  Green: '#3ed63e',
};

const toolSchema = z.enum(['pen', 'highlighter', 'note', 'stamp', 'eraser']);
export type Tool = z.infer<typeof toolSchema>;
export const TOOLS = toolSchema.options;

const toolSizeSchema = z.enum(['small', 'medium', 'large']);
export type ToolSize = z.infer<typeof toolSizeSchema>;
export const TOOL_SIZES = toolSizeSchema.options;

const toolStyleSchema = z.object({ color: inkColorSchema, size: toolSizeSchema });
export type ToolStyle = z.infer<typeof toolStyleSchema>;

const toolSettingsSchema = recordSchema.extend({
  tool: toolSchema,
  stamp: stampNameSchema,
  styles: z.record(toolSchema, toolStyleSchema),
  /** The editor explains how to draw until this is set. */
  hasDrawn: z.boolean(),
});
type ToolSettingsRecord = z.infer<typeof toolSettingsSchema>;
export type ToolSettings = SettingsValues<ToolSettingsRecord>;

export const TOOL_SETTINGS: SettingsDefinition<ToolSettingsRecord> = {
  name: 'annotationTools',
  schema: toolSettingsSchema,
  defaults: {
    tool: 'pen',
    stamp: 'fingering1',
    styles: {
      pen: { color: PEN_COLORS.Red, size: 'medium' },
      highlighter: { color: HIGHLIGHTER_COLORS.Yellow, size: 'medium' },
      note: { color: PEN_COLORS.Blue, size: 'medium' },
      stamp: { color: PEN_COLORS.Red, size: 'medium' },
      eraser: { color: PEN_COLORS.Black, size: 'medium' },
    },
    hasDrawn: false,
  },
};
