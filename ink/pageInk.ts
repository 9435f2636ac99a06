import * as z from 'zod';
import { STAMP_NAMES } from './stamps/stamps';

const MAX_NOTE_LENGTH = 500;

export const fractionSchema = z.number().min(0).max(1);
/** A fraction of the page's width. */
const inkSizeSchema = z.number().positive().max(1);
export const inkColorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
export const stampNameSchema = z.enum(STAMP_NAMES);

function isFraction(value: unknown): boolean {
  return typeof value === 'number' && value >= 0 && value <= 1;
}

function isPoint(value: unknown): boolean {
  return Array.isArray(value) && value.length === 2 && value.every(isFraction);
}

/** Validates in place. `z.array` would copy every sample of a document before its first page shows. */
function createSampleListSchema<Sample>(isSample: (value: unknown) => boolean) {
  return z.custom<Sample[]>(
    (list) => Array.isArray(list) && list.length > 0 && list.every(isSample),
  );
}

const strokeSchema = z.object({
  tool: z.enum(['pen', 'highlighter', 'eraser']),
  color: inkColorSchema,
  width: inkSizeSchema,
  /** In fractions of the page's rotated crop box, from its top left corner. */
  points: createSampleListSchema<[x: number, y: number]>(isPoint),
  /** One value per point. Absent if the pointer reported no pressure. */
  pressures: createSampleListSchema<number>(isFraction).optional(),
  /** Makes a pen stroke a symbol, centered on its only point, with `width` as the font size. */
  stamp: stampNameSchema.optional(),
  /** The index of the first stroke that an eraser affects. Only a merge sets it. */
  firstErasedIndex: z.int().min(0).optional(),
});
export type Stroke = z.infer<typeof strokeSchema>;

export const noteTextSchema = z
  .string()
  .regex(/\S/, 'Type the note.')
  .max(MAX_NOTE_LENGTH, `A note can have at most ${MAX_NOTE_LENGTH} characters.`);

/** `x` and `y` are the note's top left corner. */
const noteSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  text: noteTextSchema,
  color: inkColorSchema,
  fontSize: inkSizeSchema,
});
export type Note = z.infer<typeof noteSchema>;

/** The markings on one page. Strokes are in drawing order, and notes are above them. */
export const pageInkSchema = z.object({
  strokes: z.array(strokeSchema),
  notes: z.array(noteSchema),
});
export type PageInk = z.infer<typeof pageInkSchema>;

export function countMarkings({ strokes, notes }: PageInk): number {
  return strokes.length + notes.length;
}

export function hasMarkings(ink: PageInk): boolean {
  return countMarkings(ink) > 0;
}
