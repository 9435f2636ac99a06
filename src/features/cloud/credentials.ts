import { z } from 'zod';

const LOOPBACK_PATTERN = /^(http:\/\/)?(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/i;

function addDefaultScheme(address: string): string {
  if (address.includes('://')) return address;
  return (LOOPBACK_PATTERN.test(address) ? 'http://' : 'https://') + address;
}

/** Keeps a path, for a server behind a proxy that serves it under a prefix. */
function getBaseUrl(address: string): string {
  const { origin, pathname } = new URL(address);
  return origin + pathname.replace(/\/$/, '');
}

const baseUrlSchema = z
  .string()
  .trim()
  .min(1, 'Enter your server’s address.')
  .transform(addDefaultScheme)
  .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address such as https://example.com.' }))
  .transform(getBaseUrl)
  .refine(
    (url) => url.startsWith('https://') || LOOPBACK_PATTERN.test(url),
    'The address must start with https://, so that your key and files are encrypted on the way.',
  );

/** Keys are hexadecimal. Messaging apps and keyboards add line breaks, spaces and capitals. */
const libraryKeySchema = z
  .string()
  .transform((key) => key.replace(/\s/g, '').toLowerCase())
  .pipe(
    z
      .string()
      .min(1, 'Enter your library key.')
      .regex(/^[a-f\d]+$/, 'A library key has only digits and the letters a to f.'),
  );

/** Validates and normalizes what the user has typed. */
export const credentialsSchema = z.object({ baseUrl: baseUrlSchema, libraryKey: libraryKeySchema });
