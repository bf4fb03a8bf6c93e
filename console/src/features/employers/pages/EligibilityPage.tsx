import { employerApi } from '@buriti/contracts/staff/employers';
import { UserPlus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { useApiQuery } from '../../../api/useApiQuery';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Button } from '../../../components/ui/Button';
import { useStaffUser } from '../../../hooks/useStaffUser';
import { ImportButton } from '../../imports/components/ImportButton';
import { ActivationTotals } from '../components/ActivationTotals';
import { EligibilityTable } from '../components/EligibilityTable';
import { PersonDialog } from '../components/PersonDialog';

/** Shows an employer user their own list, and an admin the list named in the URL. */
export function EligibilityPage() {
  const { t } = useTranslation();
  const user = useStaffUser();
  const params = useParams();
  const [isAdding, setIsAdding] = useState(false);
  const employerId = user.employerId ?? params.employerId ?? '';
  const query = useApiQuery(employerApi.getEmployer, { params: { employerId } });
  const employer = query.data?.data;
  const backTo = user.role === 'admin' ? '/employers' : undefined;

  if (query.isLoadingError) {
    return (
      <>
        <PageHeader title={t('employers.list.title')} backTo={backTo} />
        <ErrorState error={query.error} onRetry={query.refetch} />
      </>
    );
  }
  return (
    <>
      <PageHeader
        title={employer?.name ?? user.organizationName ?? t('employers.list.title')}
        subtitle={t('employers.list.subtitle')}
        backTo={backTo}
        actions={
          <>
            <ImportButton kind="eligibility" employerId={employerId} />
            <Button icon={UserPlus} onClick={() => setIsAdding(true)}>
              {t('employers.person.add')}
            </Button>
          </>
        }
      />
      <ActivationTotals employer={employer} />
      <EligibilityTable employerId={employerId} />
      {isAdding && <PersonDialog employerId={employerId} onClose={() => setIsAdding(false)} />}
    </>
  );
}
