import { formatAddress, isSamePage, webAddressSchema } from './webAddress';

test.each([
  ['example.com', 'https://example.com/'],
  ['  Example.com/Pea soup?serves=4#method\n', 'https://example.com/Pea%20soup?serves=4#method'],
  ['example.com:8443/a', 'https://example.com:8443/a'],
  ['example.com/go?to=http://other.org', 'https://example.com/go?to=http://other.org'],
  ['HTTP://example.com', 'http://example.com/'],
  ['localhost:8080/a', 'http://localhost:8080/a'],
  ['127.0.0.1:8080', 'http://127.0.0.1:8080/'],
  ['[::1]:8080', 'http://[::1]:8080/'],
  ['kitchen.local/soup', 'http://kitchen.local/soup'],
])('reads %j as %s', (text, expectedUrl) => {
  expect(webAddressSchema.parse(text)).toBe(expectedUrl);
});

test.each([
  '',
  'soup',
  'pea soup recipe',
  'javascript:alert(1)',
  'file:///scores/a.pdf',
  'data:text/html,a.b',
  'ftp://example.com',
  'mailto:cook@example.com',
  'cook@example.com',
  'https://user:secret@example.com',
  'https://',
  'example.com:99999',
])('refuses %j', (text) => {
  expect(webAddressSchema.safeParse(text).error?.issues[0]?.message).toMatch(
    /^Enter a web address/,
  );
});

test('refuses an overlong address', () => {
  const { error } = webAddressSchema.safeParse(`example.com/${'a'.repeat(5000)}`);
  expect(error?.issues[0]?.message).toBe('This address is too long.');
});

test.each([
  ['https://www.example.com/cr%C3%A8me/#method', 'example.com/crème'],
  ['https://example.com/%C7%D1', 'example.com/%C7%D1'],
])('displays %s as %s', (url, expectedText) => {
  expect(formatAddress(url)).toBe(expectedText);
});

test.each([
  ['http://www.example.com/soup/#method', true],
  ['https://example.com/soup?page=2', false],
  ['https://example.com/soup#/route', false],
])('compares %s with https://example.com/soup as %s', (url, expected) => {
  expect(isSamePage(url, 'https://example.com/soup')).toBe(expected);
});
