import { radius, spacing } from '@buriti/contracts/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useColors } from '../../theme/useColors';
import { BottomSheet } from '../layout/BottomSheet';
import { FieldFrame } from '../ui/FieldFrame';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CitySearch } from './CitySearch';

interface CityPickerProps {
  label: string;
  value: string | null | undefined;
  onChange: (city: string) => void;
  error?: string;
  placeholder?: string;
}

export function CityPicker({ label, value, onChange, error, placeholder }: CityPickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const displayedText = value || (placeholder ?? t('common.city.placeholder'));

  function openSheet() {
    Keyboard.dismiss();
    setSheetVisible(true);
  }

  function selectCity(city: string) {
    setSheetVisible(false);
    onChange(city);
  }

  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${displayedText}`}
        onPress={openSheet}
        style={[
          styles.field,
          { backgroundColor: colors.card, borderColor: error ? colors.dangerText : colors.inputBorder },
        ]}
      >
        <Text variant="input" color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {displayedText}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      <BottomSheet
        fullHeight
        visible={isSheetVisible}
        title={t('common.city.title')}
        onDismiss={() => setSheetVisible(false)}
      >
        <CitySearch selectedCity={value} onSelect={selectCity} />
      </BottomSheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
    borderWidth: 1,
  },
  value: { flex: 1 },
});
