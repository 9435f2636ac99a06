import { z } from 'zod';
import { MIB } from '../protocol/units';
import { CommandError } from './runCommand';

const DATABASE_URL_MESSAGE = 'must be a URL such as postgres://user:password@host:5432/database';
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

function createIntegerSchema(min: number, max: number) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be a comma-separated list of IP addresses or CIDR ranges',
});

const settingsSchema = z
  .object({
    DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema(0, 65_535).default(8080),
    LIBRARY_QUOTA_MIB: createIntegerSchema(1, 100_000_000).default(10_240),
    RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 100_000_000).default(6000),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(z.array(addressSchema))
      .default([]),
    PAGE_FETCHER_ALLOWED_HOSTS: z.string().optional(),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    quotaBytes: variables.LIBRARY_QUOTA_MIB * MIB,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxies: variables.TRUSTED_PROXIES,
    pageFetcherAllowedHosts: variables.PAGE_FETCHER_ALLOWED_HOSTS,
    logLevel: variables.LOG_LEVEL,
  }));
export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. Errors omit the values, which may hold a password. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new CommandError(problems.join('\n'));
}
