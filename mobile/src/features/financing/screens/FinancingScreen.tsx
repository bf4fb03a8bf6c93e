import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { OfflineNote } from '../../../components/feedback/OfflineNote';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import type { ScreenProps } from '../../../navigation/types';
import { PartnerCard } from '../components/PartnerCard';
import { useFinancingPartners } from '../hooks/useFinancingPartners';

export function FinancingScreen({ route }: ScreenProps<'Financing'>) {
  const { t } = useTranslation();
  const [category, setCategory] = useState(route.params?.category);
  const partners = useFinancingPartners(category);
  const clearCategory = () => setCategory(undefined);

  const header = (
    <>
      <Notice tone="info" message={t('financing.notice')} />
      {category && (
        <ChipGroup>
          <Chip removable label={t(`common.categories.${category}`)} onPress={clearCategory} />
        </ChipGroup>
      )}
      {partners.data && <OfflineNote />}
    </>
  );

  return (
    <Screen scroll={false} title={t('financing.title')} subtitle={t('financing.subtitle')}>
      <PagedList
        query={partners}
        header={header}
        renderItem={(partner) => <PartnerCard partner={partner} />}
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t('financing.empty.title')}
            message={t('financing.empty.message')}
            actionLabel={category && t('financing.empty.showAll')}
            onAction={category && clearCategory}
          />
        }
      />
    </Screen>
  );
}
