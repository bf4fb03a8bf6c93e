import { referralApi } from '@buriti/contracts/api/referrals';
import { canCloseReferral, isAwaitingAnswer } from '@buriti/contracts/rules/referrals';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/composite/SectionCard';
import { Notice } from '../../../components/feedback/Notice';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { ScreenProps } from '../../../navigation/types';
import { CloseReferralButton } from '../components/CloseReferralButton';
import { MatchedOffers } from '../components/MatchedOffers';
import { PagesCard } from '../components/PagesCard';
import { ReferralStatusChip } from '../components/ReferralStatusChip';
import { ReferralTimeline } from '../components/ReferralTimeline';
import { useReferralLabels } from '../hooks/useReferralLabels';
import { useCloseReferral, useReferral } from '../hooks/useReferrals';

export function ReferralDetailScreen({ route, navigation }: ScreenProps<'ReferralDetail'>) {
  const { referralId } = route.params;
  const { t } = useTranslation();
  const { formatPatient } = useReferralLabels();
  const { query, summary } = useReferral(referralId);
  const closeMutation = useCloseReferral(referralId);

  const footer = summary?.status === 'unclear' && (
    <Button
      icon="camera-outline"
      label={t('referrals.send.newPagesTitle')}
      onPress={() => navigation.navigate('SendReferral', { unclearReferralId: referralId })}
    />
  );

  return (
    <Screen
      title={t('referrals.detail.title')}
      subtitle={summary && formatPatient(summary)}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryState query={{ ...query, data: summary }}>
        {(referral) => (
          <>
            <Card>
              <ReferralStatusChip status={referral.status} />
              <Text>{t(`referrals.detail.explanations.${referral.status}`)}</Text>
              {referral.analystNote !== null && !isAwaitingAnswer(referral.status) && (
                <Notice
                  tone="info"
                  icon="chatbubble-ellipses"
                  title={t('referrals.detail.analystNote')}
                  message={referral.analystNote}
                />
              )}
            </Card>
            <MatchedOffers referral={referral} query={query} />
            <ReferralTimeline referral={referral} />
            <PagesCard referral={referral} endpoints={referralApi} />
            {referral.note !== null && (
              <SectionCard icon="create" title={t('referrals.detail.note')}>
                <Text color="textSecondary">{referral.note}</Text>
              </SectionCard>
            )}
            {canCloseReferral(referral.status) && <CloseReferralButton mutation={closeMutation} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
