import { staffSupportApi, type ThreadSummary } from '@buriti/contracts/staff/support';
import { differenceInSeconds } from 'date-fns';
import { MessagesSquare } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useMatch } from 'react-router';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { PageHeader } from '../../../components/layout/PageHeader';
import { DataTable } from '../../../components/table/DataTable';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { LinkButton } from '../../../components/ui/LinkButton';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { Tabs } from '../../../components/ui/Tabs';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { InboxFigureCards } from '../components/InboxFigureCards';

export function InboxPage() {
  const { t } = useTranslation();
  const { formatTimeAgo, formatWait } = useFormat();
  const now = useNow();
  const status = useMatch('/support/answered') ? 'answered' : 'waiting';
  const list = usePagedQuery(staffSupportApi.listThreads, { query: { status } }, { topics: ['support'] });

  const columns: Column<ThreadSummary>[] = [
    { header: t('support.inbox.member'), renderCell: (thread) => <TitleCell title={thread.memberName} /> },
    {
      header: t('support.inbox.lastMessage'),
      renderCell: ({ excerpt, lastMessageFromStaff }) => (
        <span className="line-clamp-2 wrap-anywhere">
          {lastMessageFromStaff ? t('support.inbox.staffExcerpt', { excerpt }) : excerpt}
        </span>
      ),
    },
    {
      header: status === 'waiting' ? t('support.inbox.wait') : t('support.inbox.updated'),
      renderCell: ({ waitingSince, lastMessageAt }) =>
        waitingSince ? (
          <StatusBadge tone="warning">{formatWait(differenceInSeconds(now, waitingSince))}</StatusBadge>
        ) : (
          formatTimeAgo(lastMessageAt, now)
        ),
    },
    {
      header: t('common.actions'),
      isHeaderHidden: true,
      align: 'right',
      renderCell: ({ memberId, memberName }) => (
        <LinkButton
          variant="ghost"
          to={`/support/${memberId}`}
          aria-label={t('support.inbox.openThread', { name: memberName })}
        >
          {t('common.open')}
        </LinkButton>
      ),
    },
  ];

  return (
    <>
      <PageHeader title={t('support.title')} subtitle={t('support.inbox.subtitle')} />
      <InboxFigureCards />
      <Tabs
        label={t('support.inbox.label')}
        tabs={[
          { to: '/support', label: t('support.inbox.statuses.waiting') },
          { to: '/support/answered', label: t('support.inbox.statuses.answered') },
        ]}
      />
      <DataTable
        label={t(`support.inbox.statuses.${status}`)}
        list={list}
        columns={columns}
        getRowKey={(thread) => thread.memberId}
        empty={{
          icon: MessagesSquare,
          title: t(`support.inbox.empty.${status}.title`),
          message: t(`support.inbox.empty.${status}.message`),
        }}
      />
    </>
  );
}
