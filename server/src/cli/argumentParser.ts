import { FIELD_ERRORS, isFieldErrorCode, PARSE_OPTIONS } from '@buriti/contracts/fieldErrors';
import { InvalidArgumentError } from 'commander';
import type * as z from 'zod';

/** Adapts a field rule to commander, which names the argument in the error. */
export function createArgumentParser<Output>(field: z.ZodType<Output>): (text: string) => Output {
  return (text) => {
    const result = field.safeParse(text, PARSE_OPTIONS);
    if (result.success) return result.data;
    const code = result.error.issues[0]?.message;
    throw new InvalidArgumentError(`It ${FIELD_ERRORS[isFieldErrorCode(code) ? code : 'invalid']}.`);
  };
}
