import { memberRoleSchema } from '@buriti/contracts/api/member';
import { isSearchable, staffMemberApi, type MemberSummary } from '@buriti/contracts/staff/members';
import { UserSearch } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedSearch } from '../../../api/usePagedSearch';
import { FilterBar } from '../../../components/filters/FilterBar';
import { FilterSelect } from '../../../components/filters/FilterSelect';
import { SearchBox } from '../../../components/filters/SearchBox';
import { PageHeader } from '../../../components/layout/PageHeader';
import { DataTable } from '../../../components/table/DataTable';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { LinkButton } from '../../../components/ui/LinkButton';
import { useFormat } from '../../../hooks/useFormat';
import { useUrlFilters } from '../../../hooks/useUrlFilters';
import { MemberBadges } from '../components/MemberBadges';

export function MembersPage() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [{ role }, setFilters] = useUrlFilters({ role: memberRoleSchema });
  const [searchText, setSearchText] = useState<string>();
  const isTooShort = searchText !== undefined && !isSearchable(searchText);
  const list = usePagedSearch(staffMemberApi.searchMembers, {
    body: { text: isTooShort ? undefined : searchText, role },
  });

  const getName = (member: MemberSummary) => member.name ?? t('members.noProfile');
  const columns: Column<MemberSummary>[] = [
    {
      header: t('members.record.name'),
      renderCell: (member) => <TitleCell title={getName(member)} detail={member.maskedCpf} />,
    },
    { header: t('members.record.employer'), renderCell: (member) => member.employerName },
    { header: t('members.record.activatedAt'), renderCell: (member) => formatDate(member.createdAt) },
    { header: t('common.status'), renderCell: (member) => <MemberBadges member={member} /> },
    {
      header: t('common.actions'),
      isHeaderHidden: true,
      align: 'right',
      renderCell: (member) => (
        <LinkButton
          variant="ghost"
          to={`/members/${member.id}`}
          aria-label={t('members.openMember', { name: getName(member) })}
        >
          {t('common.open')}
        </LinkButton>
      ),
    },
  ];

  return (
    <>
      <PageHeader title={t('members.title')} subtitle={t('members.subtitle')} />
      <FilterBar>
        <SearchBox label={t('members.search')} value={searchText} onChange={setSearchText} />
        <FilterSelect
          label={t('members.record.role')}
          value={role}
          options={memberRoleSchema.options.map((value) => ({ value, label: t(`members.roles.${value}`) }))}
          onChange={(value) => setFilters({ role: value })}
        />
      </FilterBar>
      {isTooShort && (
        <p role="status" className="text-sm text-muted">
          {t('members.searchTooShort')}
        </p>
      )}
      <DataTable
        label={t('members.title')}
        list={list}
        columns={columns}
        getRowKey={(member) => member.id}
        empty={{ icon: UserSearch, title: t('members.emptyTitle'), message: t('members.emptyMessage') }}
      />
    </>
  );
}
