import type { Dependant } from '@buriti/contracts/api/dependants';
import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { getServerNow } from '../../../api/serverClock';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { OfflineNote } from '../../../components/feedback/OfflineNote';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ScreenProps } from '../../../navigation/types';
import { useDependants } from '../hooks/useDependants';

function getAge({ birthDate }: Dependant): number {
  return differenceInYears(getServerNow(), parseISO(birthDate));
}

export function FamilyScreen({ navigation }: ScreenProps<'Family'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const dependantsQuery = useDependants();

  return (
    <Screen
      title={t('family.title')}
      subtitle={t('family.subtitle')}
      onRefresh={dependantsQuery.refetch}
      footer={
        <>
          <OfflineNote />
          <Button
            icon="add"
            label={t('family.add')}
            disabled={isOffline}
            onPress={() => navigation.navigate('Dependant', {})}
          />
        </>
      }
    >
      <QueryState
        query={dependantsQuery}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('family.empty.title')}
            message={t('family.empty.message')}
          />
        }
      >
        {(dependants) => (
          <Card>
            {dependants.map((dependant) => (
              <ListRow
                key={dependant.id}
                icon="person"
                title={dependant.name}
                description={`${dependant.relationship} · ${t('family.age', { count: getAge(dependant) })}`}
                onPress={() => navigation.navigate('Dependant', { dependant })}
              />
            ))}
          </Card>
        )}
      </QueryState>
    </Screen>
  );
}
