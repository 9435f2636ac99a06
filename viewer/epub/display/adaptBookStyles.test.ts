import { adaptValue } from './adaptBookStyles';

test.each([
  ['font-size', '12pt', '1rem'],
  ['font-size', 'x-large', '1.5rem'],
  ['font-size', '120%', '120%'],
  ['line-height', '24px', '1.5rem'],
  ['min-height', '98vh', 'calc(98 * var(--book-vh))'],
  ['background-image', 'url("data:;base64,a/9vh+")', 'url("data:;base64,a/9vh+")'],
  ['break-before', 'page', 'column'],
  ['break-after', 'avoid', 'avoid'],
  ['position', 'fixed', 'static'],
])('%s: %s becomes %s', (name, value, expectedValue) => {
  expect(adaptValue(name, value)).toBe(expectedValue);
});
