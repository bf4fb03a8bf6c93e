import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useMember } from '../../../hooks/useMember';

export function InactiveMemberNotice() {
  const { t } = useTranslation();
  const { active, personalEmail } = useMember();
  if (active) return null;

  const sentences = [t('profile.inactive.message')];
  if (!personalEmail) sentences.push(t('profile.inactive.emailNeeded'));
  return <Notice tone="warning" title={t('profile.inactive.title')} message={sentences.join(' ')} />;
}
