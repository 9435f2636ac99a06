const NOTE = '[A-H][#b♯♭]?';
const QUALITY = '(?:maj|min|dim|aug|sus|add|no|[mM\\d#b♯♭+°øΔ(),-]|/\\d)';
const CHORD_PATTERN = new RegExp(`^[([]?(?:${NOTE}${QUALITY}*(?:/${NOTE})?|N\\.?C\\.?)[)\\]*]?$`);
/** Bar lines, beats and repeat counts. */
const NOTATION_PATTERN = /^(?:[|:/%.-]+|\(?(?:x\d+|\d+x)\)?)$/;

export function isChordName(text: string): boolean {
  return CHORD_PATTERN.test(text);
}

export function isChordLine(line: string): boolean {
  const tokens = line.trim().split(/\s+/);
  return (
    tokens.some(isChordName) &&
    tokens.every((token) => isChordName(token) || NOTATION_PATTERN.test(token))
  );
}

/** Recognizes one string of a guitar tablature, such as `e|--0--3--|`. */
export function isTablatureLine(line: string): boolean {
  return /^\s*[A-Ga-g][#b]?\s?[|:].*--/.test(line);
}

export function isMusicLine(line: string): boolean {
  return isChordLine(line) || isTablatureLine(line);
}
