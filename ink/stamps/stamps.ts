/** The names and code points are those of SMuFL, the standard layout of music fonts. */
export const STAMPS = {
  fingering0: { codePoint: 0xed10, label: 'Finger 0' },
  fingering1: { codePoint: 0xed11, label: 'Finger 1' },
  fingering2: { codePoint: 0xed12, label: 'Finger 2' },
  fingering3: { codePoint: 0xed13, label: 'Finger 3' },
  fingering4: { codePoint: 0xed14, label: 'Finger 4' },
  fingering5: { codePoint: 0xed15, label: 'Finger 5' },
  accidentalFlat: { codePoint: 0xe260, label: 'Flat' },
  accidentalNatural: { codePoint: 0xe261, label: 'Natural' },
  accidentalSharp: { codePoint: 0xe262, label: 'Sharp' },
  accidentalDoubleSharp: { codePoint: 0xe263, label: 'Double sharp' },
  accidentalDoubleFlat: { codePoint: 0xe264, label: 'Double flat' },
  dynamicPP: { codePoint: 0xe52b, label: 'Pianissimo' },
  dynamicPiano: { codePoint: 0xe520, label: 'Piano' },
  dynamicMP: { codePoint: 0xe52c, label: 'Mezzo piano' },
  dynamicMF: { codePoint: 0xe52d, label: 'Mezzo forte' },
  dynamicForte: { codePoint: 0xe522, label: 'Forte' },
  dynamicFF: { codePoint: 0xe52f, label: 'Fortissimo' },
  dynamicFortePiano: { codePoint: 0xe534, label: 'Fortepiano' },
  dynamicSforzato: { codePoint: 0xe539, label: 'Sforzando' },
  dynamicCrescendoHairpin: { codePoint: 0xe53e, label: 'Crescendo' },
  dynamicDiminuendoHairpin: { codePoint: 0xe53f, label: 'Diminuendo' },
  stringsDownBow: { codePoint: 0xe610, label: 'Down bow' },
  stringsUpBow: { codePoint: 0xe612, label: 'Up bow' },
  stringsHarmonic: { codePoint: 0xe614, label: 'Harmonic' },
  articAccentAbove: { codePoint: 0xe4a0, label: 'Accent' },
  ornamentTrill: { codePoint: 0xe566, label: 'Trill' },
  breathMarkComma: { codePoint: 0xe4ce, label: 'Breath mark' },
  caesura: { codePoint: 0xe4d1, label: 'Caesura' },
  fermataAbove: { codePoint: 0xe4c0, label: 'Fermata' },
  segno: { codePoint: 0xe047, label: 'Segno' },
  coda: { codePoint: 0xe048, label: 'Coda' },
  miscEyeglasses: { codePoint: 0xec62, label: 'Watch the conductor' },
};
export type StampName = keyof typeof STAMPS;
export const STAMP_NAMES = Object.keys(STAMPS) as StampName[];

/** The font size of the coordinates in outlines.json. */
export const STAMP_UNITS_PER_EM = 1000;
