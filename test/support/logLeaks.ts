import { ERRORS } from '@buriti/contracts/errors';
import { routes } from '@buriti/server/routes/index';
import * as z from 'zod';

const ID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const PRIVATE_VALUE_PATTERNS = [
  /\d{3}\.?\d{3}\.?\d{3}-?\d{2}/, // CPF or phone
  /\b\d{6}\b/, // one-time code
  /[\w-]{43}/, // token
  /\w@\w/, // e-mail
  /-\d{1,2}\.\d{2}/, // coordinate
  /cardio|hemograma|resson|marina|souza/i, // the search words, referral notes and names that tests use
];

// A request's entry can hold nothing but these values, so no input of any kind can be in it.
const requestEntrySchema = z.strictObject({
  time: z.iso.datetime(),
  level: z.literal('info'),
  message: z.literal('request'),
  requestId: z.uuid(),
  method: z.string().regex(/^[A-Z]+$/),
  route: z.enum(['other', '/{*path}', ...routes.map(({ endpoint }) => endpoint.path)]),
  status: z.int(),
  errorCode: z.enum(Object.keys(ERRORS)).optional(),
  durationMs: z.int(),
});

function hasPrivateData(line: string): boolean {
  if (line.includes('"message":"request"')) return !requestEntrySchema.safeParse(JSON.parse(line)).success;
  // Ids and stack frames hold no personal data, but can match the patterns by chance.
  const text = line.replace(ID_PATTERN, '').replace(/"at [^"]*"/g, '');
  return PRIVATE_VALUE_PATTERNS.some((pattern) => pattern.test(text));
}

/** Returns the log lines that may hold personal data. */
export function listLogLeaks(logLines: string[]): string[] {
  return logLines.filter(hasPrivateData);
}
