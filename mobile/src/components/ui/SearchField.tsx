import { radius, spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { useMaxFontScale } from '../../theme/fontScale';
import { useColors } from '../../theme/useColors';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'onFocus' | 'onBlur' | 'maxLength'
> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
}

export function SearchField({ label, onSubmit, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const maxFontScale = useMaxFontScale('input');

  function renderClearButton() {
    if (!inputProps.value) return null;
    return (
      <IconButton
        variant="plain"
        icon="close-circle"
        label={t('common.actions.clear')}
        onPress={() => inputProps.onChangeText('')}
      />
    );
  }

  return (
    <Searchbar
      {...inputProps}
      role="searchbox"
      aria-label={label}
      maxFontSizeMultiplier={maxFontScale}
      autoCorrect={false}
      icon="search-outline"
      iconColor={colors.primary}
      searchAccessibilityLabel={t('common.actions.search')}
      clearIcon="close-circle"
      right={renderClearButton}
      onIconPress={onSubmit && (() => onSubmit())}
      onSubmitEditing={() => onSubmit?.()}
      placeholderTextColor={colors.textSecondary}
      inputStyle={[styles.input, { color: colors.text }]}
      style={[styles.field, { backgroundColor: colors.card, borderColor: colors.line }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radius.input, borderWidth: 1, paddingRight: spacing.xs },
  input: { minHeight: 50 },
});
