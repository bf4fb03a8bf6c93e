import { dependantApi, type Dependant } from '@buriti/contracts/api/dependants';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';

/** Loads every page, because a patient picker must offer the whole family. */
export function useDependants() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.dependants,
    queryFn: async ({ signal }) => {
      const dependants: Dependant[] = [];
      let cursor: string | undefined;
      do {
        const page = await api.call(dependantApi.listDependants, { query: { cursor } }, { signal });
        dependants.push(...page.data);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return dependants;
    },
  });
}
