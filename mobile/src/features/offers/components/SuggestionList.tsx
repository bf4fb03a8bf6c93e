import { radius, spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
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
      {suggestions.map(({ text, category }) => (
        <Touchable
          key={`${category}:${text}`}
          aria-label={t('offers.search.suggestion', { text })}
          onPress={() => onSelect(text)}
          style={styles.row}
        >
          <Icon name="search-outline" size={17} color="textSecondary" />
          <Text numberOfLines={2} style={styles.text}>
            {text}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  text: { flex: 1 },
});
