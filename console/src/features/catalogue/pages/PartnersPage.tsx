import type { FinancingPartner } from '@buriti/contracts/api/financing';
import { staffPartnerApi } from '@buriti/contracts/staff/catalogue';
import { Landmark, Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { DataTable } from '../../../components/table/DataTable';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { Button } from '../../../components/ui/Button';
import { CatalogueHeader } from '../components/CatalogueHeader';
import { EditRemoveActions } from '../components/EditRemoveActions';
import { PartnerDialog } from '../components/PartnerDialog';

export function PartnersPage() {
  const { t } = useTranslation();
  const list = usePagedQuery(staffPartnerApi.listPartners, { query: {} });
  const [dialog, setDialog] = useState<{ partner?: FinancingPartner } | null>(null);
  const remove = useApiMutation(staffPartnerApi.deletePartner, {
    invalidates: [staffPartnerApi.listPartners],
    successMessage: t('catalogue.partners.removed'),
  });

  const columns: Column<FinancingPartner>[] = [
    {
      header: t('catalogue.name'),
      renderCell: ({ name, summary }) => <TitleCell title={name} detail={summary} />,
    },
    {
      header: t('catalogue.partners.categories'),
      renderCell: ({ categories }) =>
        categories.map((category) => t(`enums.category.${category}`)).join(', '),
    },
    {
      header: t('catalogue.partners.url'),
      renderCell: ({ url }) => (
        <a
          href={url}
          target="_blank"
          rel="noreferrer"
          className="inline-block py-3 text-primary underline wrap-anywhere"
        >
          {new URL(url).hostname}
        </a>
      ),
    },
    {
      header: t('common.actions'),
      isHeaderHidden: true,
      renderCell: (partner) => (
        <EditRemoveActions
          name={partner.name}
          removeWarning={t('catalogue.partners.removeWarning')}
          onEdit={() => setDialog({ partner })}
          onRemove={() => remove.mutateAsync({ params: { id: partner.id } })}
        />
      ),
    },
  ];

  return (
    <>
      <CatalogueHeader
        subtitle={t('catalogue.partners.subtitle')}
        actions={
          <Button icon={Plus} onClick={() => setDialog({})}>
            {t('catalogue.partners.add')}
          </Button>
        }
      />
      <DataTable
        label={t('catalogue.partners.title')}
        list={list}
        columns={columns}
        getRowKey={(partner) => partner.id}
        empty={{
          icon: Landmark,
          title: t('catalogue.partners.emptyTitle'),
          message: t('catalogue.partners.emptyMessage'),
        }}
      />
      {dialog && <PartnerDialog partner={dialog.partner} onClose={() => setDialog(null)} />}
    </>
  );
}
