import { idField } from '@buriti/contracts/fields';
import { receptionApi, type ProviderSettings } from '@buriti/contracts/staff/reception';
import { Hospital } from 'lucide-react';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { OrganizationFilter } from '../../../components/filters/OrganizationFilter';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Card } from '../../../components/ui/Card';
import { useStaffUser } from '../../../hooks/useStaffUser';
import { useUrlFilters } from '../../../hooks/useUrlFilters';

// Keeps `today` current on a page that stays open past midnight.
const REFETCH_INTERVAL_MS = 300_000;

interface ProviderPageProps {
  title: string;
  children: (provider: ProviderSettings) => ReactNode;
}

/** A page about one provider: the user's own, or the one that an admin picks. */
export function ProviderPage({ title, children }: ProviderPageProps) {
  const { t } = useTranslation();
  const ownProviderId = useStaffUser().providerId;
  const [filters, setFilters] = useUrlFilters({ providerId: idField, offerId: idField });
  const providerId = ownProviderId ?? filters.providerId;
  const query = useApiQuery(
    receptionApi.getProviderSettings,
    { params: { providerId: providerId ?? '' } },
    { enabled: providerId !== undefined, refetchInterval: REFETCH_INTERVAL_MS },
  );

  return (
    <>
      <PageHeader
        title={title}
        subtitle={query.data?.data.name}
        actions={
          ownProviderId === null && (
            <OrganizationFilter
              kind="provider"
              value={providerId}
              onChange={(id) => setFilters({ providerId: id, offerId: undefined })}
            />
          )
        }
      />
      {providerId === undefined ? (
        <Card>
          <EmptyState
            icon={Hospital}
            title={t('reception.pickProvider')}
            message={t('reception.pickProviderHint')}
          />
        </Card>
      ) : (
        <QueryState query={query}>
          {({ data }) => <Fragment key={data.id}>{children(data)}</Fragment>}
        </QueryState>
      )}
    </>
  );
}
