import type { QueueEntry } from '@buriti/contracts/api/analyst';
import { countPagesByType } from '@buriti/contracts/rules/referralPages';
import { staffReferralApi } from '@buriti/contracts/staff/referrals';
import { CheckCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useMatch } from 'react-router';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { PageHeader } from '../../../components/layout/PageHeader';
import { DataTable } from '../../../components/table/DataTable';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { Button } from '../../../components/ui/Button';
import { LinkButton } from '../../../components/ui/LinkButton';
import { Tabs } from '../../../components/ui/Tabs';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { QUEUE_PATH, useOpenNextReferral } from '../api/reviews';
import { QueueFigureCards } from '../components/QueueFigureCards';
import { ReferralBadges } from '../components/ReferralBadges';
import { ShortcutHint } from '../components/ShortcutHint';
import { SHORTCUTS, useShortcut } from '../shortcuts';

const ANSWERED_PATH = `${QUEUE_PATH}/answered`;
/** A claim expires with no live event. */
const REFETCH_INTERVAL_MS = 60_000;

export function QueuePage() {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const now = useNow();
  const scope = useMatch(ANSWERED_PATH) ? 'answered' : 'pending';
  const list = usePagedQuery(
    staffReferralApi.listQueue,
    { query: { scope } },
    { topics: ['analystQueue'], refetchInterval: REFETCH_INTERVAL_MS },
  );
  const { openNextReferral, isOpeningNext } = useOpenNextReferral();
  useShortcut('claim', openNextReferral);

  const formatPatient = (entry: QueueEntry) => entry.patientName ?? t('referrals.formerDependant');

  function formatFiles({ files }: QueueEntry): string {
    const { photoCount, pdfPageCount } = countPagesByType(files);
    const parts: string[] = [];
    if (photoCount > 0) parts.push(t('referrals.photoCount', { count: photoCount }));
    if (pdfPageCount > 0) parts.push(t('referrals.pdfPageCount', { count: pdfPageCount }));
    return parts.join(' + ');
  }

  const columns: Column<QueueEntry>[] = [
    {
      header: t('referrals.queue.patient'),
      renderCell: (entry) => <TitleCell title={formatPatient(entry)} />,
    },
    { header: t('referrals.city'), renderCell: (entry) => entry.city },
    { header: t('referrals.queue.files'), renderCell: formatFiles },
    {
      header: t('referrals.queue.submitted'),
      renderCell: ({ submittedAt }) => submittedAt && formatTimeAgo(submittedAt, now),
    },
    { header: t('common.status'), renderCell: (entry) => <ReferralBadges referral={entry} /> },
    {
      header: t('common.actions'),
      isHeaderHidden: true,
      align: 'right',
      renderCell: (entry) => (
        <LinkButton
          variant="ghost"
          to={`${QUEUE_PATH}/${entry.id}`}
          aria-label={t('referrals.queue.open', { name: formatPatient(entry) })}
        >
          {t('common.open')}
        </LinkButton>
      ),
    },
  ];

  return (
    <>
      <PageHeader
        title={t('referrals.title')}
        subtitle={t(`referrals.queue.${scope}.order`)}
        actions={
          <Button aria-keyshortcuts={SHORTCUTS.claim} isBusy={isOpeningNext} onClick={openNextReferral}>
            {t('referrals.queue.claimNext')} <ShortcutHint name="claim" />
          </Button>
        }
      />
      <QueueFigureCards />
      <Tabs
        label={t('referrals.queue.scope')}
        tabs={[
          { to: QUEUE_PATH, label: t('referrals.queue.pending.label') },
          { to: ANSWERED_PATH, label: t('referrals.queue.answered.label') },
        ]}
      />
      <DataTable
        label={t(`referrals.queue.${scope}.label`)}
        list={list}
        columns={columns}
        getRowKey={(entry) => entry.id}
        empty={{
          icon: CheckCheck,
          title: t(`referrals.queue.${scope}.emptyTitle`),
          message: t(`referrals.queue.${scope}.emptyMessage`),
        }}
      />
    </>
  );
}
