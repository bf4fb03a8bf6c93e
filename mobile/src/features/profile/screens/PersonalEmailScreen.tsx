import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { showToast } from '../../../store/toastStore';
import { EmailAddressStep } from '../components/EmailAddressStep';
import { EmailCodeStep } from '../components/EmailCodeStep';

export function PersonalEmailScreen({ navigation }: ScreenProps<'PersonalEmail'>) {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setCodeSent] = useState(false);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setCodeSent(true);
  }

  function handleVerified(): void {
    showToast(t('profile.personalEmail.verified'));
    navigation.goBack();
  }

  if (!isCodeSent) return <EmailAddressStep initialEmail={email} onCodeSent={handleCodeSent} />;
  return (
    <EmailCodeStep email={email} onChangeAddress={() => setCodeSent(false)} onVerified={handleVerified} />
  );
}
