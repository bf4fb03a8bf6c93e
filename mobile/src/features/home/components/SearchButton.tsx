import { radius, spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useColors } from '../../../theme/useColors';

/** Styled as a search field. It opens Search results, whose own field takes the focus. */
export function SearchButton() {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={t('offers.search.label')}
      onPress={() => navigation.navigate('SearchResults', {})}
      style={[styles.field, { backgroundColor: colors.card }]}
    >
      <Icon name="search-outline" size={22} color="textSecondary" />
      <Text variant="input" color="textSecondary" numberOfLines={1} style={styles.placeholder}>
        {t('offers.search.placeholder')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
  },
  placeholder: { flex: 1 },
});
