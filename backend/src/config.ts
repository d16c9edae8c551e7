import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as z from 'zod';
import { StartupError } from './errors';

// The bundle in dist/ lies as deep in the project as this file does.
const inProject = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

const folder = (fallback: string) =>
  z
    .string()
    .default(inProject(fallback))
    .transform((path) => resolve(path));

const configSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: folder('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// address' }).optional(),
  WEB_DIR: folder('frontend/dist'),
  /** The reverse proxies whose X-Forwarded-For is believed: addresses or ranges, separated by commas. */
  TRUST_PROXY: z.string().optional(),
  REGISTRATIONS_PER_MINUTE: z.coerce.number().int().min(1).default(300),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

export function readConfig(environment: Record<string, string | undefined>): Config {
  const filledIn = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = configSchema.safeParse(Object.fromEntries(filledIn));
  if (error) throw new StartupError(`A setting is wrong:\n${z.prettifyError(error)}`);
  return data;
}
