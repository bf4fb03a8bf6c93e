import { CODE_TTL_MINUTES } from '@buriti/contracts/api/activation';
import { codeField } from '@buriti/contracts/fields';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { SectionCard } from '../../../components/composite/SectionCard';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { FormField } from '../../../components/form/FormField';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useZodForm } from '../../../hooks/useZodForm';
import type { ScreenProps } from '../../../navigation/types';
import { showToast } from '../../../store/toastStore';
import { typography } from '../../../theme/typography';
import { CallSupportButton } from '../components/CallSupportButton';
import { SubmitFooter } from '../components/SubmitFooter';
import { useRequestCode, useVerifyCode } from '../hooks/useActivation';
import { useCooldown } from '../hooks/useCooldown';

const RESEND_COOLDOWN_SECONDS = 30;
const codeInput = z.object({ code: codeField });

export function CodeScreen({ route }: ScreenProps<'ActivationCode'>) {
  const { credentials, sentTo } = route.params;
  const { t } = useTranslation();
  const form = useZodForm(codeInput, { code: '' });
  const verifyCode = useVerifyCode(credentials);
  const requestCode = useRequestCode();
  const { remainingSeconds, restartCooldown } = useCooldown(RESEND_COOLDOWN_SECONDS);

  const submitForm = form.handleSubmit(({ code }) => {
    if (!verifyCode.isPending) verifyCode.mutate(code);
  });

  function resendCode() {
    requestCode.mutate(credentials, {
      onSuccess: () => {
        form.reset();
        verifyCode.reset();
        restartCooldown();
        showToast(t('activation.code.resent'));
      },
    });
  }

  return (
    <Screen
      title={t('activation.code.title')}
      footer={
        <SubmitFooter label={t('activation.code.submit')} mutation={verifyCode} onSubmit={submitForm} />
      }
    >
      <SectionCard icon="mail-unread" title={t('activation.code.checkInbox')}>
        <Text color="textSecondary">
          {t(`activation.code.sentTo.${sentTo}`, { email: credentials.workEmail })}
        </Text>
        <FormField
          autoFocus
          control={form.control}
          name="code"
          kind="code"
          label={t('activation.code.label')}
          hint={t('activation.code.hint', { minutes: CODE_TTL_MINUTES })}
          contentStyle={styles.codeInput}
          onSubmitEditing={() => submitForm()}
        />
      </SectionCard>
      <SectionCard icon="help-circle" title={t('activation.code.helpTitle')}>
        <Text color="textSecondary">{t('activation.code.help')}</Text>
        <ErrorNotice error={requestCode.error} />
        <Button
          compact
          variant="tonal"
          label={
            remainingSeconds > 0
              ? t('activation.code.resendIn', { seconds: remainingSeconds })
              : t('activation.code.resend')
          }
          disabled={remainingSeconds > 0}
          busy={requestCode.isPending}
          onPress={resendCode}
        />
        <CallSupportButton />
      </SectionCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    fontFamily: typography.subtitle.fontFamily,
    fontSize: typography.hero.fontSize,
    lineHeight: typography.hero.lineHeight,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
