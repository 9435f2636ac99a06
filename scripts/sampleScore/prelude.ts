/**
 * J. S. Bach, Prelude in C major, BWV 846 (1722, public domain), as MEI.
 * Pitches are in scientific notation. "n" after the letter is a cautionary natural.
 */

/** Measures 1 to 32 each play one five-note chord twice, in the same figure. */
const CHORDS = [
  'C4 E4 G4 C5 E5',
  'C4 D4 A4 D5 F5',
  'B3 D4 G4 D5 F5',
  'C4 E4 G4 C5 E5',
  'C4 E4 A4 E5 A5',
  'C4 D4 F#4 A4 D5',
  'B3 D4 G4 D5 G5',
  'B3 C4 E4 G4 C5',
  'A3 C4 E4 G4 C5',
  'D3 A3 D4 F#4 C5',
  'G3 B3 D4 G4 B4',
  'G3 Bb3 E4 G4 C#5',
  'F3 A3 D4 A4 D5',
  'F3 Ab3 D4 F4 B4',
  'E3 G3 C4 G4 C5',
  'E3 F3 A3 C4 F4',
  'D3 F3 A3 C4 F4',
  'G2 D3 G3 B3 F4',
  'C3 E3 G3 C4 E4',
  'C3 G3 Bb3 C4 E4',
  'F2 F3 A3 C4 E4',
  'F#2 C3 A3 C4 Eb4',
  'Ab2 F3 Bn3 C4 D4',
  'G2 F3 G3 B3 D4',
  'G2 E3 G3 C4 E4',
  'G2 D3 G3 C4 F4',
  'G2 D3 G3 B3 F4',
  'G2 Eb3 A3 C4 F#4',
  'G2 En3 G3 C4 G4',
  'G2 D3 G3 C4 F4',
  'G2 D3 G3 B3 F4',
  'C2 C3 G3 Bb3 E4',
];

/** Measures 33 and 34: the bass, the tenor, and then 14 sixteenth notes. */
const CODA_MEASURES = [
  'C2 C3 F3 A3 C4 F4 C4 A3 C4 A3 F3 A3 F3 D3 F3 D3',
  'C2 B2 G4 B4 D5 F5 D5 B4 D5 B4 G4 B4 D4 F4 E4 D4',
];

const MEASURES_PER_SYSTEM = 2;
const MEASURES_BEFORE_PAGE_BREAKS = [8, 18, 26];
const MEI_ACCIDENTALS: Record<string, string> = { '#': 's', b: 'f', n: 'n' };

function createNote(pitch: string, attributes = ''): string {
  const accidental = MEI_ACCIDENTALS[pitch.charAt(1)];
  const name = `pname="${pitch.charAt(0).toLowerCase()}" oct="${pitch.slice(-1)}"`;
  return `<note ${name} ${accidental ? `accid="${accidental}"` : ''} ${attributes}/>`;
}

/** An accidental is printed once in a measure. */
function removeAccidental(pitch: string): string {
  return pitch.charAt(0) + pitch.slice(-1);
}

function createBeam(pitches: string[]): string {
  return `<beam>${pitches.map((pitch) => createNote(pitch, 'dur="16"')).join('')}</beam>`;
}

interface Voices {
  treble: string;
  tenor: string;
  bass: string;
}

function createHalfMeasure([bass = '', tenor = '', ...treble]: string[]): Voices {
  const figure = [...treble, ...treble.map(removeAccidental)];
  return {
    treble: `<rest dur="8"/>${createBeam(figure.slice(0, 2))}${createBeam(figure.slice(2))}`,
    tenor: createTenorEntry(tenor) + createNote(removeAccidental(tenor), 'dur="4" tie="t"'),
    bass: createNote(bass, 'dur="2"'),
  };
}

function createTenorEntry(pitch: string): string {
  return `<rest dur="16"/>${createNote(pitch, 'dur="8" dots="1" tie="i"')}`;
}

function createChordMeasure(chord: string): Voices {
  const first = createHalfMeasure(chord.split(' '));
  const second = createHalfMeasure(chord.split(' ').map(removeAccidental));
  return {
    treble: first.treble + second.treble,
    tenor: first.tenor + second.tenor,
    bass: first.bass + second.bass,
  };
}

function createCodaMeasure(pitches: string): Voices {
  const [bass = '', tenor = '', ...run] = pitches.split(' ');
  const beats = [run.slice(0, 2), run.slice(2, 6), run.slice(6, 10), run.slice(10)];
  return {
    treble: `<rest dur="8"/>${beats.map(createBeam).join('')}`,
    tenor:
      createTenorEntry(tenor) +
      createNote(tenor, 'dur="4" tie="m"') +
      createNote(tenor, 'dur="2" tie="t"'),
    bass: createNote(bass, 'dur="2" tie="i"') + createNote(bass, 'dur="2" tie="t"'),
  };
}

function createFinalChord(pitches: string[], fermataPosition: 'above' | 'below'): string {
  const notes = pitches.map((pitch) => createNote(pitch)).join('');
  return `<chord dur="1" fermata="${fermataPosition}">${notes}</chord>`;
}

function createBreak(precedingMeasureCount: number): string {
  if (MEASURES_BEFORE_PAGE_BREAKS.includes(precedingMeasureCount)) return '<pb/>';
  return precedingMeasureCount % MEASURES_PER_SYSTEM === 0 ? '<sb/>' : '';
}

export function createPreludeMei(): string {
  const measures: Voices[] = [
    ...CHORDS.map(createChordMeasure),
    ...CODA_MEASURES.map(createCodaMeasure),
    {
      treble: createFinalChord(['E4', 'G4', 'C5'], 'above'),
      tenor: '',
      bass: createFinalChord(['C2', 'C3'], 'below'),
    },
  ];
  const section = measures.map(({ treble, tenor, bass }, index) => {
    const isLast = index === measures.length - 1;
    return `${index === 0 || isLast ? '' : createBreak(index)}
      <measure n="${index + 1}" right="${isLast ? 'end' : 'single'}">
        <staff n="1"><layer n="1">${treble}</layer></staff>
        <staff n="2"><layer n="1">${tenor}</layer><layer n="2">${bass}</layer></staff>
      </measure>`;
  });
  return `<mei xmlns="http://www.music-encoding.org/ns/mei" meiversion="5.1">
    <meiHead/>
    <music><body><mdiv><score>
      <scoreDef meter.count="4" meter.unit="4" meter.sym="common">
        <staffGrp symbol="brace" bar.thru="true">
          <staffDef n="1" lines="5" clef.shape="G" clef.line="2"/>
          <staffDef n="2" lines="5" clef.shape="F" clef.line="4"/>
        </staffGrp>
      </scoreDef>
      <section>${section.join('')}</section>
    </score></mdiv></body></music>
  </mei>`;
}
