import type { Note, PageInk, Stroke } from './pageInk';

function getStrokeKey({ tool, color, width, stamp, points }: Stroke): string {
  return JSON.stringify([tool, color, width, stamp, points]);
}

function getNoteKey({ x, y, text }: Note): string {
  return JSON.stringify([x, y, text]);
}

function mergeStrokes(local: Stroke[], incoming: Stroke[]): Stroke[] {
  const localKeys = local.map(getStrokeKey);
  const incomingKeys = incoming.map(getStrokeKey);
  // Editing only appends, so a list that starts with the local one is its later version.
  if (localKeys.every((key, index) => key === incomingKeys[index])) return incoming;

  const knownKeys = new Set(localKeys);
  const merged = [...local];
  const mergedIndexes: number[] = [];
  for (const stroke of incoming) {
    mergedIndexes.push(merged.length);
    if (knownKeys.has(getStrokeKey(stroke))) continue;
    const firstErasedIndex = mergedIndexes[stroke.firstErasedIndex ?? 0];
    merged.push(stroke.tool === 'eraser' ? { ...stroke, firstErasedIndex } : stroke);
  }
  return merged;
}

/**
 * Combines two versions of a page. Markings that both have appear once, and neither version's
 * eraser affects strokes that only the other has. Merging the same version again changes nothing.
 */
export function mergeInk(local: PageInk, incoming: PageInk): PageInk {
  const localNoteKeys = new Set(local.notes.map(getNoteKey));
  const addedNotes = incoming.notes.filter((note) => !localNoteKeys.has(getNoteKey(note)));
  return {
    strokes: mergeStrokes(local.strokes, incoming.strokes),
    notes: [...local.notes, ...addedNotes],
  };
}
