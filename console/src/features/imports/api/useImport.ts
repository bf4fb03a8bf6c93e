import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { hasErrorCode } from '../../../api/ApiError';
import { useFormat } from '../../../hooks/useFormat';
import { applyImport, previewImport, type ImportTarget } from './importCalls';

/** The two uploads of an import: `preview` saves nothing, and `apply` sends the same file again. */
export function useImport(target: ImportTarget) {
  const queryClient = useQueryClient();
  const { language } = useFormat();
  const [uploadFraction, setUploadFraction] = useState(0);

  const preview = useMutation({
    mutationFn: (file: File) =>
      previewImport(target, { file, query: { language }, onUploadProgress: setUploadFraction }),
    onMutate: () => setUploadFraction(0),
  });

  const apply = useMutation({
    mutationFn: ({ file, deactivateMissing }: { file: File; deactivateMissing?: number }) =>
      applyImport(target, {
        file,
        query: { language, deactivateMissing },
        onUploadProgress: setUploadFraction,
      }),
    onMutate: () => setUploadFraction(0),
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: (error, { file }) => {
      // The list changed after the preview, so the user must see and confirm the new number.
      if (hasErrorCode(error, 'confirmation_required')) preview.mutate(file);
    },
  });

  function discardFile(): void {
    preview.reset();
    apply.reset();
  }

  return { preview, apply, uploadFraction, discardFile };
}
