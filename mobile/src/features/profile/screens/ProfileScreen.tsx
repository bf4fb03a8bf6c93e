import { formatPhone } from '@brazilian-utils/brazilian-utils/format-phone';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components/composite/SectionHeader';
import { Screen } from '../../../components/layout/Screen';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { useMember } from '../../../hooks/useMember';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSettings } from '../../../providers/environment';
import { RemindersRow } from '../../reminders/components/RemindersRow';
import { DataExportRow } from '../components/DataExportRow';
import { InactiveMemberNotice } from '../components/InactiveMemberNotice';
import { LanguageRow } from '../components/LanguageRow';
import { SavingsCard } from '../components/SavingsCard';
import { SignOutRow } from '../components/SignOutRow';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const member = useMember();
  const { appVersion } = useSettings();

  return (
    <Screen
      eyebrow={t('common.tabs.profile')}
      title={member.name}
      subtitle={t('profile.benefitOf', { employerName: member.employerName })}
    >
      <InactiveMemberNotice />
      <SavingsCard />
      {member.role === 'analyst' && member.active && (
        <Card>
          <ListRow
            icon="file-tray-full"
            title={t('profile.menu.analystQueue')}
            onPress={() => navigation.navigate('AnalystQueue')}
          />
        </Card>
      )}

      <SectionHeader title={t('profile.sections.care')} />
      <Card>
        <ListRow icon="people" title={t('family.title')} onPress={() => navigation.navigate('Family')} />
        <ListRow
          icon="document-text"
          title={t('profile.menu.referrals')}
          onPress={() => navigation.navigate('Referrals')}
        />
        <ListRow
          icon="card"
          title={t('profile.payments.title')}
          onPress={() => navigation.navigate('PaymentHistory')}
        />
      </Card>

      <SectionHeader title={t('profile.sections.account')} />
      <Card>
        <ListRow
          icon="person"
          title={t('profile.personalData.title')}
          description={`${formatPhone(member.phone, { mask: 'nanp' })} · ${member.city}`}
          onPress={() => navigation.navigate('PersonalData')}
        />
        <ListRow
          icon="mail"
          tone={member.personalEmail ? 'info' : 'warning'}
          title={t('profile.personalEmail.title')}
          description={member.personalEmail ?? t('profile.personalEmail.notSet')}
          onPress={() => navigation.navigate('PersonalEmail')}
        />
        <ListRow
          icon="phone-portrait"
          title={t('profile.sessions.title')}
          onPress={() => navigation.navigate('Sessions')}
        />
      </Card>

      <SectionHeader title={t('profile.sections.preferences')} />
      <Card>
        <LanguageRow />
        <RemindersRow />
      </Card>

      <SectionHeader title={t('profile.sections.about')} />
      <Card>
        <ListRow
          icon="help-circle"
          title={t('profile.help.title')}
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          icon="information-circle"
          title={t('profile.menu.disclaimer')}
          description={t('profile.menu.disclaimerDescription')}
          onPress={() => navigation.navigate('DisclaimerText')}
        />
        <ListRow
          icon="shield-checkmark"
          title={t('profile.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <DataExportRow />
      </Card>

      <Card>
        <SignOutRow />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('profile.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <Text variant="small" color="textSecondary" align="center">
        {t('profile.version', { version: appVersion })}
      </Text>
    </Screen>
  );
}
