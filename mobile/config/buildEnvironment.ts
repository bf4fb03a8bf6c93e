import * as z from 'zod';

const environmentSchema = z
  .object({
    /** `development` accepts an http API_URL, for running against the dev server in Expo Go. */
    APP_VARIANT: z.enum(['release', 'development']).default('release'),
    API_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
    SUPPORT_PHONE: z.string().regex(/^\+?[\d ()-]{8,}$/),
    APP_ID: z
      .string()
      .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/)
      .default('br.com.buriti.app'),
    BUILD_NUMBER: z.coerce.number().int().positive().default(1),
    ANDROID_MAPS_KEY: z.string().optional(),
    SENTRY_DSN: z.url({ protocol: /^https$/ }).optional(),
    SENTRY_ORG: z.string().optional(),
    SENTRY_PROJECT: z.string().optional(),
  })
  .refine(({ APP_VARIANT, API_URL }) => APP_VARIANT === 'development' || API_URL.startsWith('https://'), {
    path: ['API_URL'],
    error: 'A release requires an https URL',
  });

export type BuildEnvironment = z.infer<typeof environmentSchema>;

/** Throws, naming each missing or invalid variable. An empty variable counts as unset. */
export function parseBuildEnvironment(variables: Record<string, string | undefined>): BuildEnvironment {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (!result.success) throw new Error(`Invalid build settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
