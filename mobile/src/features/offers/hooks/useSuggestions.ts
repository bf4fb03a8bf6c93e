import { offerApi, type Suggestion } from '@buriti/contracts/api/offers';
import { normalizeText } from '@buriti/contracts/rules/text';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';
import type { SearchFilters } from '../searchCriteria';

// More rows would push the first result under the keyboard.
const MAX_SUGGESTION_COUNT = 3;

/** Suggestions are optional, so a failed request yields none and shows no error. */
export function useSuggestions(text: string, { category, city }: SearchFilters): Suggestion[] {
  const api = useApi();
  const { data: suggestions = [] } = useQuery({
    queryKey: [...queryKeys.offerSearch, 'suggestions', text, city],
    queryFn: async ({ signal }) =>
      (await api.call(offerApi.listSuggestions, { query: { q: text, city } }, { signal })).data,
    placeholderData: keepPreviousData,
    retry: false,
  });
  return suggestions
    .filter((suggestion) => !category || suggestion.category === category)
    .filter((suggestion) => normalizeText(suggestion.text) !== normalizeText(text))
    .slice(0, MAX_SUGGESTION_COUNT);
}
