import { dependantInput, type Dependant } from '@buriti/contracts/api/dependants';
import { applyFieldErrors, useZodForm } from '../../../hooks/useZodForm';
import { useSaveDependant } from './useDependantMutations';

export type DependantForm = ReturnType<typeof useDependantForm>;

/** A form that edits `dependant`, or adds one if it is undefined. */
export function useDependantForm(dependant: Dependant | undefined, onSaved: (dependant: Dependant) => void) {
  const saveMutation = useSaveDependant(dependant?.id);
  const form = useZodForm(dependantInput, {
    name: dependant?.name ?? '',
    birthDate: dependant?.birthDate ?? '',
    relationship: dependant?.relationship ?? '',
    cpf: dependant?.cpf ?? '',
  });

  const submitForm = form.handleSubmit((input) =>
    saveMutation.mutate(input, {
      onSuccess: (savedDependant) => onSaved(savedDependant),
      onError: (error) => applyFieldErrors(form, error),
    }),
  );

  return { form, saveMutation, submitForm };
}
