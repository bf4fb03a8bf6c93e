import { isIPv4 } from 'node:net';
import * as z from 'zod';

function isHttpsOrLoopback(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  const isLoopback =
    ['localhost', '[::1]'].includes(hostname) || (isIPv4(hostname) && hostname.startsWith('127.'));
  return protocol === 'https:' || isLoopback;
}

const portField = z.coerce.number().int().min(0).max(65_535);
const positiveIntegerField = z.coerce.number().int().positive();

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: positiveIntegerField.default(10),
});

const settingsSchema = databaseSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/^[^\r\n]+@[^\r\n]+$/, 'must contain an e-mail address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an https:// URL', abort: true })
    .refine(isHttpsOrLoopback, 'must use https unless its host is a loopback address')
    .transform((url) => url.replace(/\/+$/, '')),
  APP_SECRET: z.string().min(32, 'must have at least 32 characters'),
  STORAGE_DIR: z.string(),
  PAYMENT_ADAPTER: z.string().optional(),
  PORT: portField.default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: z
    .string()
    .transform((origins) => origins.split(',').map((origin) => origin.trim()))
    .default([]),
  HOLD_SECONDS: positiveIntegerField.max(86_400).default(900),
  RATE_LIMIT_PER_MINUTE: positiveIntegerField.default(300),
  SIGN_IN_LIMIT_PER_MINUTE: positiveIntegerField.default(1200),
  STAFF_IDLE_MINUTES: positiveIntegerField.default(30),
  JOB_CONCURRENCY: positiveIntegerField.default(8),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
  METRICS_PORT: portField.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type DatabaseSettings = z.infer<typeof databaseSettingsSchema>;

/** A fault in the operator's configuration. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {}

function parseEnvironment<S extends z.ZodType>(schema: S, environment: NodeJS.ProcessEnv): z.output<S> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in values ? `${name}: ${issue.message}` : `${name} is required`;
  });
  throw new ConfigurationError(`Invalid settings: ${problems.join('; ')}`);
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function readDatabaseSettings(environment: NodeJS.ProcessEnv): DatabaseSettings {
  return parseEnvironment(databaseSettingsSchema, environment);
}
