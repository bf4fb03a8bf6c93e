import type { Endpoint, EndpointInput } from '@buriti/contracts/endpoint';
import { useMutation } from '@tanstack/react-query';
import { toast } from 'sonner';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { ApiError, type ApiErrorCode } from './ApiError';
import { fetchFile, type UploadInput } from './client';

const OBJECT_URL_TTL_MS = 60_000;

function saveFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_TTL_MS);
}

/**
 * Fetches the file before saving it, so that a refusal becomes a toast and not a saved error body.
 * `messages` overrides the toast's text by error code.
 */
export function useDownload<E extends Endpoint>(
  endpoint: E,
  messages: Partial<Record<ApiErrorCode, string>> = {},
) {
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationFn: async (input: EndpointInput<E> & UploadInput) => saveFile(await fetchFile(endpoint, input)),
    onError: (error) => {
      const message = error instanceof ApiError ? messages[error.code] : undefined;
      toast.error(message ?? getErrorMessage(error));
    },
  });
}
