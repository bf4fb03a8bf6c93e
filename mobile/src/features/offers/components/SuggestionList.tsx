import { radius, spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { CATEGORY_ICONS } from '../../../theme/categoryIcons';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { useSuggestions } from '../hooks/useSuggestions';
import type { SearchFilters } from '../searchCriteria';

interface SuggestionListProps {
  searchText: string;
  filters: SearchFilters;
  onSelect: (text: string) => void;
}

export function SuggestionList({ searchText, filters, onSelect }: SuggestionListProps) {
  const { t } = useTranslation();
  const suggestions = useSuggestions(searchText, filters);
  if (suggestions.length === 0) return null;

  return (
    <Card style={styles.card}>
      <Text variant="small" color="textSecondary" style={styles.title}>
        {t('offers.search.suggestions')}
      </Text>
      {suggestions.map(({ text, category }) => (
        <Touchable
          key={`${category}:${text}`}
          aria-label={t('offers.search.suggestion', { text })}
          onPress={() => onSelect(text)}
          style={styles.row}
        >
          <Icon name={CATEGORY_ICONS[category]} size={18} />
          <Text numberOfLines={3} style={styles.text}>
            {text}
          </Text>
          <Icon name="arrow-forward" size={16} color="textSecondary" />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  title: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  text: { flex: 1 },
});
