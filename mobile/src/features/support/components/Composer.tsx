import { messageInput } from '@buriti/contracts/api/support';
import { spacing } from '@buriti/contracts/tokens';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineNote } from '../../../components/feedback/OfflineNote';
import { FormField } from '../../../components/form/FormField';
import { IconButton } from '../../../components/ui/IconButton';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useZodForm } from '../../../hooks/useZodForm';

/** The input stays editable offline, so that an unstable connection does not keep closing the keyboard. */
export function Composer({ onSend }: { onSend: (body: string) => void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useZodForm(messageInput, { body: '' });
  const isEmpty = useWatch({ control: form.control, name: 'body' }).trim() === '';

  const submitForm = form.handleSubmit(({ body }) => {
    onSend(body);
    form.reset();
  });

  return (
    <>
      <OfflineNote message={t('support.composer.offline')} />
      <View style={styles.row}>
        <View style={styles.input}>
          <FormField
            multiline
            hideLabel
            control={form.control}
            name="body"
            label={t('support.composer.label')}
            placeholder={t('support.composer.placeholder')}
          />
        </View>
        <IconButton
          variant="primary"
          icon="send"
          label={t('support.composer.send')}
          disabled={isOffline || isEmpty}
          onPress={submitForm}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1 },
});
