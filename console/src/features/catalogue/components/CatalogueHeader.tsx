import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Tabs } from '../../../components/ui/Tabs';

export function CatalogueHeader({ subtitle, actions }: { subtitle: string; actions: ReactNode }) {
  const { t } = useTranslation();
  return (
    <>
      <PageHeader title={t('catalogue.title')} subtitle={subtitle} actions={actions} />
      <Tabs
        label={t('catalogue.sections')}
        tabs={[
          { to: '/catalogue', label: t('catalogue.offers.title') },
          { to: '/catalogue/providers', label: t('catalogue.providers.title') },
          { to: '/catalogue/insurance', label: t('catalogue.insurance.title') },
          { to: '/catalogue/financing', label: t('catalogue.partners.title') },
          { to: '/catalogue/vocabulary', label: t('vocabulary.title') },
        ]}
      />
    </>
  );
}
