import { isChordLine, isMusicLine, isTablatureLine } from './chordNames';

/** Groups the lines that are played together: chords, then tablature, then lyrics. */
function groupIntoSystems(lines: string[]): string[][] {
  const systems: string[][] = [];
  lines.forEach((line, index) => {
    const followsMusic = isMusicLine(lines[index - 1] ?? '');
    if (followsMusic && line !== '' && !isChordLine(line)) systems.at(-1)?.push(line);
    else systems.push([line]);
  });
  return systems;
}

/** Prefers the last column at which no word, chord or fret number is cut. */
function findBreakColumn(system: string[], columnCount: number): number {
  for (let column = columnCount; column > columnCount / 2; column--) {
    if (system.every((line) => /^[\s|-]?$/.test(line.charAt(column - 1)))) return column;
  }
  return columnCount;
}

function wrapSystem(system: string[], columnCount: number): string[] {
  const wrappedLines: string[] = [];
  let remainder = system;
  while (remainder.some((line) => line.length > columnCount)) {
    const column = findBreakColumn(remainder, columnCount);
    wrappedLines.push(...remainder.map((line) => line.slice(0, column).trimEnd()));
    if (system.some(isTablatureLine)) wrappedLines.push('');
    remainder = remainder.map((line) => line.slice(column)).filter(Boolean);
  }
  return [...wrappedLines, ...remainder];
}

/** Wraps the lines of each system at one column, so that they stay aligned with each other. */
export function wrapSheet(lines: string[], columnCount: number): string[] {
  return groupIntoSystems(lines).flatMap((system) => wrapSystem(system, columnCount));
}
