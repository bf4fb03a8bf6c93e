import { noteField } from '@buriti/contracts/api/referrals';
import { MAX_NOTE_LENGTH } from '@buriti/contracts/rules/referrals';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { TextField } from '../../../components/ui/TextField';
import { PatientPicker } from '../../checkout/components/PatientPicker';
import type { Draft } from '../drafts/draft';
import { useDraftStore } from '../hooks/useDrafts';

export function DraftDetails({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const store = useDraftStore();
  return (
    <>
      <PatientPicker
        dependantId={draft.dependantId}
        onChange={(dependantId) => void store.updateDraft(draft, { dependantId })}
      />
      <Card>
        <TextField
          multiline
          label={t('referrals.send.note')}
          hint={t('referrals.send.noteHint')}
          error={noteField.safeParse(draft.note).success ? undefined : t('referrals.send.noteInvalid')}
          maxLength={MAX_NOTE_LENGTH}
          value={draft.note}
          onChangeText={(note) => void store.updateDraft(draft, { note })}
        />
      </Card>
    </>
  );
}
