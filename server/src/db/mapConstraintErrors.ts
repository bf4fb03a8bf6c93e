import type { FieldErrors } from '@buriti/contracts/fieldErrors';
import { InvalidInputError } from '../errors';
import { isConstraintViolation } from './errors';

/** Returns a `catch` handler that rethrows a violation of a listed constraint as its field errors. */
export function mapConstraintErrors(fieldsByConstraint: Record<string, FieldErrors>) {
  return (error: unknown): never => {
    for (const [constraintName, fields] of Object.entries(fieldsByConstraint)) {
      if (isConstraintViolation(error, constraintName)) throw new InvalidInputError(fields);
    }
    throw error;
  };
}
