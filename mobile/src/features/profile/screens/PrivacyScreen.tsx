import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/composite/SectionCard';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/ui/Text';

const SECTIONS = [
  { key: 'employer', icon: 'business' },
  { key: 'collected', icon: 'folder-open' },
  { key: 'notStored', icon: 'eye-off' },
  { key: 'recipients', icon: 'people' },
  { key: 'device', icon: 'phone-portrait' },
  { key: 'rights', icon: 'shield-checkmark' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.privacy.title')} subtitle={t('profile.privacy.subtitle')}>
      {SECTIONS.map(({ key, icon }) => (
        <SectionCard key={key} icon={icon} title={t(`profile.privacy.sections.${key}.title`)}>
          <Text color="textSecondary">{t(`profile.privacy.sections.${key}.text`)}</Text>
        </SectionCard>
      ))}
    </Screen>
  );
}
