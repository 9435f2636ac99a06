// Generates the files that the entry point's picker returns. The generator needs Node.js.
import { mkdir, writeFile } from 'node:fs/promises';
import { createScorePdf } from '../test/fixtures/scorePdf';

const scores = [await createScorePdf('Sonata', 10), await createScorePdf('Minuet', 2)];

await mkdir('build', { recursive: true });
await writeFile(
  'build/scores.json',
  JSON.stringify(scores.map(({ name, buffer }) => ({ name, base64: buffer.toString('base64') }))),
);
