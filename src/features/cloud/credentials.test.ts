import { credentialsSchema } from './credentials';

const parseAddress = (baseUrl: string) =>
  credentialsSchema.safeParse({ baseUrl, libraryKey: 'ab' });

it.each([
  ['scores.example.com', 'https://scores.example.com'],
  [' HTTPS://Example.com:8443/scores/?tab=1 ', 'https://example.com:8443/scores'],
  ['localhost:8080', 'http://localhost:8080'],
  ['http://127.0.0.1:8080/', 'http://127.0.0.1:8080'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
  ['localhost.example.com', 'https://localhost.example.com'],
])('normalizes the address %s', (address, expected) => {
  expect(parseAddress(address).data?.baseUrl).toBe(expected);
});

it.each(['http://example.com', 'http://localhost.example.com', 'http://localhost:80@example.com'])(
  'requires HTTPS for %s',
  (address) => {
    expect(parseAddress(address).error?.issues[0]?.message).toContain('must start with https://');
  },
);

it.each(['ftp://example.com', 'my server', 'https://'])('rejects the address "%s"', (address) => {
  expect(parseAddress(address).error?.issues[0]?.message).toContain('Enter an address');
});

it('asks for an address that is empty', () => {
  expect(parseAddress(' ').error?.issues[0]?.message).toBe('Enter your server’s address.');
});

it('removes the whitespace and capitals of a pasted key', () => {
  const credentials = credentialsSchema.parse({ baseUrl: 'example.com', libraryKey: ' Ab12\ncd ' });
  expect(credentials.libraryKey).toBe('ab12cd');
});
