import { spacing } from '@buriti/contracts/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionCard } from '../../../components/composite/SectionCard';
import { Button } from '../../../components/ui/Button';
import { RadioRow } from '../../../components/ui/RadioRow';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useMember } from '../../../hooks/useMember';
import { AddDependantSheet } from '../../family/components/AddDependantSheet';
import { useDependants } from '../../family/hooks/useDependants';
import { InlineQueryState } from '../../offers/components/InlineQueryState';

interface PatientPickerProps {
  /** Null selects the member. */
  dependantId: string | null;
  onChange: (dependantId: string | null) => void;
}

export function PatientPicker({ dependantId, onChange }: PatientPickerProps) {
  const { t } = useTranslation();
  const member = useMember();
  const isOffline = useIsOffline();
  const dependantsQuery = useDependants();
  const [isSheetVisible, setSheetVisible] = useState(false);

  return (
    <SectionCard icon="people" title={t('checkout.booking.patient')}>
      <View role="radiogroup" aria-label={t('checkout.booking.patient')} style={styles.patients}>
        <RadioRow
          title={member.name}
          description={t('checkout.booking.self')}
          selected={dependantId === null}
          onPress={() => onChange(null)}
        />
        {dependantsQuery.data?.map(({ id, name, relationship }) => (
          <RadioRow
            key={id}
            title={name}
            description={relationship}
            selected={id === dependantId}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
      {!dependantsQuery.data && (
        <InlineQueryState
          query={dependantsQuery}
          offlineMessage={t('common.offline.emptyMessage')}
          skeletonHeights={[48]}
        />
      )}
      <Button
        compact
        variant="tonal"
        icon="person-add-outline"
        label={t('checkout.booking.addDependant')}
        disabled={isOffline}
        onPress={() => setSheetVisible(true)}
      />
      <AddDependantSheet
        visible={isSheetVisible}
        onDismiss={() => setSheetVisible(false)}
        onAdded={(dependant) => {
          onChange(dependant.id);
          setSheetVisible(false);
        }}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({ patients: { gap: spacing.md } });
