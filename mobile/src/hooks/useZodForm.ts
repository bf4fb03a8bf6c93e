import { PARSE_OPTIONS } from '@buriti/contracts/fieldErrors';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { ApiError } from '../api/ApiError';

/** A form validated by the same contract schema as the server's. Error messages are FieldErrorCodes. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  return useForm<Input, unknown, Output>({ resolver: zodResolver(schema, PARSE_OPTIONS), defaultValues });
}

/** Shows the field errors of a refused request beside their inputs. */
export function applyFieldErrors<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
): void {
  if (!(error instanceof ApiError)) return;
  for (const [name, code] of Object.entries(error.fields ?? {})) {
    if (name in form.getValues()) form.setError(name as FieldPath<Input>, { message: code });
  }
}
