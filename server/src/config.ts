import { z } from 'zod';
import { formatValidationError } from './formatValidationError';

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must list http or https origins, separated by commas' })
  .transform((url) => new URL(url).origin);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'must be set to a postgres:// URL' })
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['info', 'warn', 'error', 'silent']))
    .default('info'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
  LINK_ATTEMPT_LIMIT: z.coerce.number().int().min(1).default(20),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: z
    .string()
    .transform((originList) => originList.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(originSchema))
    .default([]),
});

export type Config = z.infer<typeof environmentSchema>;

/** A blank variable counts as unset. The error omits values, because DATABASE_URL holds a password. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const trimmedEntries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = environmentSchema.safeParse(Object.fromEntries(trimmedEntries));
  if (!result.success) throw new Error(`Invalid configuration: ${formatValidationError(result.error)}`);
  return result.data;
}
