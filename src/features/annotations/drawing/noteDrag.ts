import { layOutNote } from '../../../../ink/noteLayout';
import type { Note } from '../../../../ink/pageInk';
import { expandRect, intersectRects, type Point } from '../../../../protocol/geometry';
import { isOnPage, roundFraction } from './createStrokes';
import type { ToolDrag, ToolTarget } from './ToolDrag';

/** In points on the screen. */
const HIT_SLOP = 12;
const MAX_TAP_MOVEMENT = 6;

/** Replaces the note at `index`, or appends if that is the length. `null` removes the note. */
function replaceNote(notes: Note[], index: number, note: Note | null): Note[] {
  return [...notes.slice(0, index), ...(note ? [note] : []), ...notes.slice(index + 1)];
}

async function editNote(target: ToolTarget, index: number, note: Note): Promise<void> {
  const text = await target.askForNoteText(note.text);
  if (text === undefined || text === note.text) return;
  const editedNote = text === null ? null : { ...note, text };
  target.changeInk({ notes: replaceNote(target.getInk().notes, index, editedNote) });
}

/** A tap adds a note or edits the one under it. Dragging a note moves it. */
export function startNoteDrag(
  target: ToolTarget,
  style: Pick<Note, 'color' | 'fontSize'>,
  start: Point,
): ToolDrag {
  const { strokes, notes } = target.getInk();
  const { width, height } = target.viewport.pageRect.getState();
  const hitArea = expandRect(
    { x: start.x * width, y: start.y * height, width: 0, height: 0 },
    HIT_SLOP,
  );
  const hit = notes
    .map((note, index) => ({ note, index, bounds: layOutNote(note, { width, height }).bounds }))
    .filter(({ bounds }) => intersectRects(bounds, hitArea))
    .at(-1);
  let movedNotes: Note[] | null = null;

  return {
    previewSamples(samples) {
      const end = samples.at(-1) ?? start;
      const [deltaX, deltaY] = [(end.x - start.x) * width, (end.y - start.y) * height];
      if (!hit || (!movedNotes && Math.hypot(deltaX, deltaY) <= MAX_TAP_MOVEMENT)) return;
      movedNotes = replaceNote(notes, hit.index, {
        ...hit.note,
        x: roundFraction((hit.bounds.x + deltaX) / width),
        y: roundFraction((hit.bounds.y + deltaY) / height),
      });
      target.previewInk.setState({ strokes, notes: movedNotes });
    },
    commitSamples() {
      const newNote = { ...style, x: roundFraction(start.x), y: roundFraction(start.y), text: '' };
      if (movedNotes) target.changeInk({ notes: movedNotes });
      else if (hit) void editNote(target, hit.index, hit.note);
      else if (isOnPage(start)) void editNote(target, notes.length, newNote);
    },
  };
}
