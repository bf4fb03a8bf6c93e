import { useEffect, useEffectEvent } from 'react';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDevice } from '../../../providers/environment';
import { showToast } from '../../../store/toastStore';
import { addPickedFiles } from '../drafts/addPickedFiles';
import type { DraftStore } from '../drafts/draftStore';
import { useDraftStore } from '../hooks/useDrafts';

/** If the app was killed behind a picker, reopens the draft and adds whatever the picker returned. */
export function PendingPhotoRecovery() {
  const device = useDevice();
  const draftStore = useDraftStore();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();

  const recoverDraft = useEffectEvent(async (store: DraftStore) => {
    await store.loaded;
    const draft = Object.values(store.state.getState().drafts).find(({ isPickerOpen }) => isPickerOpen);
    if (!draft) return;
    navigation.navigate('SendReferral', { draftId: draft.id });
    // Cleared first, so that a photo that crashes the decoder is not retried at every start.
    await store.updateDraft(draft, { isPickerOpen: false });
    try {
      await addPickedFiles(device, store, draft, await device.filePicker.readPendingPhotos());
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  });

  useEffect(() => {
    void recoverDraft(draftStore);
  }, [draftStore]);

  return null;
}
