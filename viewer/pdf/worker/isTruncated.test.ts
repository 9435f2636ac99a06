import { isTruncated } from './isTruncated';

const REVISION = '1 0 obj\n<<>>\nendobj\nstartxref\n9\n%%EOF\n';

test.each([
  ['two complete revisions', REVISION + REVISION, false],
  ['HTML after the last revision', `${REVISION}<html>Thank you</html>`, false],
  ['long padding', REVISION.padEnd(200_000), false],
  ['part of its only revision', REVISION.slice(0, 12), true],
  ['part of its second revision', REVISION + REVISION.slice(0, 12), true],
])('classifies a file that ends with %s', (_description, content, expected) => {
  const bytes = Buffer.from(content);

  expect(isTruncated(bytes.length, (start, end) => bytes.subarray(start, end))).toBe(expected);
});
