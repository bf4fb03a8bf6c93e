import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { formatPhone } from '@brazilian-utils/brazilian-utils/format-phone';
import type { MemberRecord } from '@buriti/contracts/staff/members';
import { KeyRound } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { DetailList } from '../../../components/ui/DetailList';
import { useFormat } from '../../../hooks/useFormat';
import { MemberBadges } from './MemberBadges';
import { SignInEmailsDialog } from './SignInEmailsDialog';

export function MemberRecordCard({ member }: { member: MemberRecord }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isEditingEmails, setIsEditingEmails] = useState(false);
  const items = [
    { label: t('common.status'), value: <MemberBadges member={member} /> },
    { label: t('members.record.cpf'), value: formatCpf(member.cpf) },
    { label: t('members.record.birthDate'), value: member.birthDate && formatDate(member.birthDate) },
    { label: t('members.record.phone'), value: member.phone && formatPhone(member.phone, { mask: 'nanp' }) },
    { label: t('members.record.city'), value: member.city },
    { label: t('members.record.workEmail'), value: member.workEmail },
    { label: t('members.record.personalEmail'), value: member.personalEmail },
    { label: t('members.record.activatedAt'), value: formatDate(member.createdAt) },
  ];

  return (
    <Card
      title={t('members.record.title')}
      actions={
        <Button variant="secondary" icon={KeyRound} onClick={() => setIsEditingEmails(true)}>
          {t('members.emails.title')}
        </Button>
      }
    >
      <DetailList
        items={items.map(({ label, value }) => ({ label, value: value ?? t('members.record.notSet') }))}
      />
      {isEditingEmails && <SignInEmailsDialog member={member} onClose={() => setIsEditingEmails(false)} />}
    </Card>
  );
}
