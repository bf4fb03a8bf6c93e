import type { Endpoint, EndpointInput, EndpointResponse } from '@buriti/contracts/endpoint';
import { hashKey, useMutation, useQueryClient, type MutateOptions } from '@tanstack/react-query';
import { useRef } from 'react';
import { toast } from 'sonner';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { callApi, type UploadInput } from './client';
import { getQueryKey } from './queryKeys';

type MutationInput<E extends Endpoint> = EndpointInput<E> & UploadInput;
type Mutate<E extends Endpoint> = (
  input: MutationInput<E>,
  options?: MutateOptions<EndpointResponse<E>, Error, MutationInput<E>>,
) => void;

interface ApiMutationOptions<E extends Endpoint> {
  /** The endpoints whose cached responses the change makes stale. */
  invalidates?: Endpoint[];
  successMessage?: string;
  onSuccess?: (response: EndpointResponse<E>) => unknown;
}

/** `mutate` shows a failure as a toast. `mutateAsync` rejects, so that a form or dialog can show it. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], successMessage, onSuccess }: ApiMutationOptions<E> = {},
) {
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const lastAttempt = useRef<{ inputHash: string; key: string }>(null);

  // The same input keeps its key until it succeeds, so a retry after a lost response creates no duplicate.
  function getIdempotencyKey(input: MutationInput<E>): string {
    const inputHash = hashKey([input, input.file?.name, input.file?.lastModified]);
    if (lastAttempt.current?.inputHash !== inputHash)
      lastAttempt.current = { inputHash, key: crypto.randomUUID() };
    return lastAttempt.current.key;
  }

  const mutation = useMutation({
    mutationFn: (input: MutationInput<E>) =>
      callApi(endpoint, input, { idempotencyKey: endpoint.creates && getIdempotencyKey(input) }),
    onSuccess: (response) => {
      lastAttempt.current = null;
      for (const staleEndpoint of invalidates) {
        void queryClient.invalidateQueries({ queryKey: getQueryKey(staleEndpoint) });
      }
      if (successMessage) toast.success(successMessage);
      onSuccess?.(response);
    },
  });

  // TanStack's conditional parameter list does not resolve while E is generic.
  const startMutation = mutation.mutate as Mutate<E>;
  const mutate: Mutate<E> = (input, options) =>
    startMutation(input, { onError: (error) => toast.error(getErrorMessage(error)), ...options });
  return { ...mutation, mutate };
}
