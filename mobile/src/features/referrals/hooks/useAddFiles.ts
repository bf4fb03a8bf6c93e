import { countPages, MAX_SUBMISSION_PAGES } from '@buriti/contracts/rules/referrals';
import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../../providers/environment';
import { addPickedFiles } from '../drafts/addPickedFiles';
import type { Draft } from '../drafts/draft';
import { useDraftStore } from './useDrafts';

export type FileSource = 'camera' | 'library' | 'documents';

export function useAddFiles(draft: Draft) {
  const device = useDevice();
  const store = useDraftStore();

  function openPicker(source: FileSource) {
    const { filePicker } = device;
    if (source === 'camera') return filePicker.takePhoto();
    if (source === 'documents') return filePicker.pickDocuments();
    return filePicker.pickPhotos(MAX_SUBMISSION_PAGES - countPages(draft.files));
  }

  return useMutation({
    mutationFn: async (source: FileSource) => {
      store.setTransfer(draft, undefined);
      // Android may kill the app while the camera is open.
      await store.updateDraft(draft, { isPickerOpen: true });
      try {
        await addPickedFiles(device, store, draft, await openPicker(source));
      } finally {
        await store.updateDraft(draft, { isPickerOpen: false });
      }
    },
  });
}
