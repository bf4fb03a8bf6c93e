import {
  MAX_TARGET_COUNT,
  searchTermInput,
  vocabularyApi,
  type SearchTerm,
} from '@buriti/contracts/staff/vocabulary';
import { Plus, X } from 'lucide-react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { FormDialog } from '../../../components/form/FormDialog';
import { TextField } from '../../../components/form/TextField';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { useZodForm } from '../../../hooks/useZodForm';

interface SearchTermDialogProps {
  /** Undefined creates a term. */
  term: SearchTerm | undefined;
  onClose: () => void;
}

export function SearchTermDialog({ term, onClose }: SearchTermDialogProps) {
  const { t } = useTranslation();
  const form = useZodForm(searchTermInput, term ?? { phrase: '', targets: [''] });
  const { control } = form;
  const targets = useWatch({ control, name: 'targets' });
  // useFieldArray does not support arrays of strings.
  const setTargets = (nextTargets: string[]) =>
    form.setValue('targets', nextTargets, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });

  const mutationOptions = {
    invalidates: [vocabularyApi.listSearchTerms],
    successMessage: t('vocabulary.saved'),
  };
  const create = useApiMutation(vocabularyApi.createSearchTerm, mutationOptions);
  const update = useApiMutation(vocabularyApi.updateSearchTerm, mutationOptions);

  return (
    <FormDialog
      title={term ? t('vocabulary.edit') : t('vocabulary.add')}
      form={form}
      onSubmit={(body) =>
        term ? update.mutateAsync({ params: { id: term.id }, body }) : create.mutateAsync({ body })
      }
      onClose={onClose}
    >
      <TextField
        control={control}
        name="phrase"
        label={t('vocabulary.phrase')}
        hint={t('vocabulary.phraseHint')}
      />
      <p className="text-sm text-muted">{t('vocabulary.targetsHint')}</p>
      {targets.map((_target, index) => {
        const label = t('vocabulary.target', { position: index + 1 });
        return (
          <div key={index} className="flex items-start gap-1 *:first:grow">
            <TextField control={control} name={`targets.${index}`} label={label} />
            {targets.length > 1 && (
              <IconButton
                icon={X}
                label={t('common.removeItem', { name: label })}
                onClick={() => setTargets(targets.toSpliced(index, 1))}
                className="mt-6"
              />
            )}
          </div>
        );
      })}
      <Button
        variant="ghost"
        icon={Plus}
        disabled={targets.length >= MAX_TARGET_COUNT}
        onClick={() => setTargets([...targets, ''])}
        className="self-start"
      >
        {t('vocabulary.addTarget')}
      </Button>
    </FormDialog>
  );
}
