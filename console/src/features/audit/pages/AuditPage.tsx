import { AUDIT_FILTERS, auditApi, type AuditEntry } from '@buriti/contracts/staff/audit';
import { AUDIT_ACTIONS, AUDIT_TARGETS } from '@buriti/contracts/staff/auditTerms';
import { ScrollText, X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { FilterBar } from '../../../components/filters/FilterBar';
import { FilterSelect } from '../../../components/filters/FilterSelect';
import { PeriodFilter } from '../../../components/filters/PeriodFilter';
import { SearchBox } from '../../../components/filters/SearchBox';
import { PageHeader } from '../../../components/layout/PageHeader';
import { DataTable } from '../../../components/table/DataTable';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { Button } from '../../../components/ui/Button';
import { LinkButton } from '../../../components/ui/LinkButton';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { useFormat } from '../../../hooks/useFormat';
import { usePeriod } from '../../../hooks/usePeriod';
import { useUrlFilters } from '../../../hooks/useUrlFilters';
import { AuditDetails } from '../components/AuditDetails';

const MEMBER_REFERENCE_LENGTH = 6;

export function AuditPage() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const [period, setPeriod] = usePeriod();
  const [filters, setFilters] = useUrlFilters(AUDIT_FILTERS);
  const list = usePagedQuery(auditApi.listEntries, { query: { ...period, ...filters } });

  function formatMember(memberId: string): string {
    return t('audit.member', { reference: memberId.slice(0, MEMBER_REFERENCE_LENGTH).toUpperCase() });
  }

  function formatActor({ actorType, actorId, actorEmail }: AuditEntry): string {
    if (actorType === 'member' && actorId) return formatMember(actorId);
    return actorEmail ?? t('audit.commandLine');
  }

  const columns: Column<AuditEntry>[] = [
    {
      header: t('audit.time'),
      renderCell: ({ createdAt }) => (
        <TitleCell title={formatDate(createdAt)} detail={formatTime(createdAt)} />
      ),
    },
    { header: t('audit.actor'), renderCell: (entry) => <TitleCell title={formatActor(entry)} /> },
    {
      header: t('audit.action'),
      renderCell: ({ action }) => (
        <StatusBadge tone={action === 'read' ? 'neutral' : 'info'}>
          {t(`audit.actions.${action}`)}
        </StatusBadge>
      ),
    },
    {
      header: t('audit.target'),
      renderCell: ({ targetType, targetName, memberId }) => (
        <>
          <TitleCell title={t(`audit.targets.${targetType}`)} detail={targetName} />
          {memberId && (
            <button
              type="button"
              onClick={() => setFilters({ memberId })}
              className="-my-3 min-h-11 text-xs text-primary underline"
            >
              {formatMember(memberId)}
            </button>
          )}
        </>
      ),
    },
    { header: t('audit.detailsHeader'), renderCell: ({ details }) => <AuditDetails details={details} /> },
  ];

  return (
    <>
      <PageHeader
        title={t('audit.title')}
        subtitle={t('audit.subtitle')}
        actions={<PeriodFilter period={period} onChange={setPeriod} />}
      />
      <FilterBar>
        <SearchBox
          label={t('audit.search')}
          value={filters.actor}
          onChange={(actor) => setFilters({ actor })}
        />
        <FilterSelect
          label={t('audit.action')}
          allLabel={t('audit.allActions')}
          value={filters.action}
          options={AUDIT_ACTIONS.map((value) => ({ value, label: t(`audit.actions.${value}`) }))}
          onChange={(action) => setFilters({ action })}
        />
        <FilterSelect
          label={t('audit.target')}
          value={filters.targetType}
          options={AUDIT_TARGETS.map((value) => ({ value, label: t(`audit.targets.${value}`) }))}
          onChange={(targetType) => setFilters({ targetType })}
        />
      </FilterBar>
      {filters.memberId && (
        <FilterBar>
          <Button
            variant="secondary"
            icon={X}
            aria-label={t('audit.removeFilter', { name: formatMember(filters.memberId) })}
            onClick={() => setFilters({ memberId: undefined })}
          >
            {formatMember(filters.memberId)}
          </Button>
          <LinkButton variant="ghost" to={`/members/${filters.memberId}`}>
            {t('audit.openMember')}
          </LinkButton>
        </FilterBar>
      )}
      <DataTable
        label={t('audit.title')}
        list={list}
        columns={columns}
        getRowKey={(entry) => entry.id}
        empty={{ icon: ScrollText, title: t('audit.emptyTitle'), message: t('audit.emptyMessage') }}
      />
    </>
  );
}
