import { NOTE_FONT_FAMILY } from '../../ink/noteLayout';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function getNoteFont(fontSize: number): string {
  return `${fontSize}px ${NOTE_FONT_FAMILY}`;
}

/** Takes the line's direction from its first letter, as the editor's text does. */
export function fillNoteLine(
  context: CanvasText,
  text: string,
  x: number,
  baselineY: number,
): void {
  context.fillText(FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE, x, baselineY);
}
