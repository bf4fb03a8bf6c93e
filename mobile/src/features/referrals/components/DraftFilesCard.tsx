import { countPages, MAX_SUBMISSION_PAGES } from '@buriti/contracts/rules/referrals';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { hasErrorCode, type ApiErrorCode } from '../../../api/ApiError';
import { SectionCard } from '../../../components/composite/SectionCard';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Text } from '../../../components/ui/Text';
import { CameraDeniedError } from '../../../device/filePicker';
import type { Draft, DraftFile } from '../drafts/draft';
import { useAddFiles } from '../hooks/useAddFiles';
import { useDraftState, useDraftStore } from '../hooks/useDrafts';
import { CameraDeniedNotice } from './CameraDeniedNotice';
import { DraftFileRow } from './DraftFileRow';
import { SourceButtons } from './SourceButtons';

/** Retrying cannot succeed until the file is removed. */
const FILE_REFUSAL_CODES: ApiErrorCode[] = [
  'file_too_large',
  'file_type_unsupported',
  'file_corrupt',
  'file_password_protected',
  'too_many_pixels',
  'too_many_pages',
];

export function DraftFilesCard({ draft, isReadOnly }: { draft: Draft; isReadOnly: boolean }) {
  const { t } = useTranslation();
  const store = useDraftStore();
  const transfer = useDraftState((state) => state.transfers[draft.id]);
  const addFiles = useAddFiles(draft);
  const isFull = countPages(draft.files) >= MAX_SUBMISSION_PAGES;
  const hasRefusal = transfer?.status === 'failed' && hasErrorCode(transfer.error, ...FILE_REFUSAL_CODES);

  function removeFile({ fileName }: DraftFile) {
    addFiles.reset();
    store.setTransfer(draft, undefined);
    void store.updateDraft(draft, { files: draft.files.filter((file) => file.fileName !== fileName) });
  }

  return (
    <SectionCard icon="document-text" title={t('referrals.files.title')}>
      <Text variant="caption" color="textSecondary">
        {t(isFull ? 'referrals.files.full' : 'referrals.files.hint', { max: MAX_SUBMISSION_PAGES })}
      </Text>
      {draft.files.map((file, index) => (
        <DraftFileRow
          key={file.fileName}
          file={file}
          position={index + 1}
          isRefused={hasRefusal && transfer.fileName === file.fileName}
          onRemove={isReadOnly || draft.isPickerOpen ? undefined : () => removeFile(file)}
        />
      ))}
      {draft.isPickerOpen && <ActivityIndicator aria-label={t('referrals.files.preparing')} />}
      {!isReadOnly && !isFull && <SourceButtons disabled={draft.isPickerOpen} onSelect={addFiles.mutate} />}
      {addFiles.error instanceof CameraDeniedError ? (
        !isReadOnly && <CameraDeniedNotice onPickFile={() => addFiles.mutate('documents')} />
      ) : (
        <ErrorNotice error={addFiles.error} />
      )}
    </SectionCard>
  );
}
