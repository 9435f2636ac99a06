beforeAll(() => {
  Object.assign(globalThis, { TextDecoder: undefined, URL: undefined });
  jest.requireActual('./polyfills');
});

test.each([
  ['utf-8', [0xc3, 0xa9, 0xe2, 0x80, 0x99]],
  ['utf-16le', [0xe9, 0x00, 0x19, 0x20]],
  ['latin1', [0xe9, 0x92]],
])('TextDecoder decodes %s', (encoding, bytes) => {
  expect(new TextDecoder(encoding).decode(Uint8Array.from(bytes))).toBe('é’');
});

test('URL normalises an address', () => {
  expect(new URL('HTTPS://Example.com:443/a/../b c').href).toBe('https://example.com/b%20c');
});

test('URL rejects text that is not an address', () => {
  expect(() => new URL('not an address')).toThrow('Invalid URL');
});
