import { dependantApi, type Dependant, type DependantInput } from '@buriti/contracts/api/dependants';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { ignoreNotFound } from '../../../api/ignoreNotFound';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';

/** Shows a change in the cached list at once, then refetches in case the cache was incomplete. */
function useUpdateCachedDependants() {
  const queryClient = useQueryClient();
  return (updateList: (dependants: Dependant[]) => Dependant[]) => {
    queryClient.setQueryData<Dependant[]>(queryKeys.dependants, (dependants = []) => updateList(dependants));
    void queryClient.invalidateQueries({ queryKey: queryKeys.dependants });
  };
}

function upsertDependant(dependants: Dependant[], savedDependant: Dependant): Dependant[] {
  const isListed = dependants.some(({ id }) => id === savedDependant.id);
  if (!isListed) return [...dependants, savedDependant];
  return dependants.map((dependant) => (dependant.id === savedDependant.id ? savedDependant : dependant));
}

/** Updates the dependant with `dependantId`, or creates one if it is undefined. */
export function useSaveDependant(dependantId: string | undefined) {
  const api = useApi();
  const updateCachedDependants = useUpdateCachedDependants();
  return useMutation({
    mutationFn: async (body: DependantInput) => {
      const response = dependantId
        ? await api.call(dependantApi.updateDependant, { params: { id: dependantId }, body })
        : await api.call(dependantApi.createDependant, { body });
      return response.data;
    },
    onSuccess: (savedDependant) =>
      updateCachedDependants((dependants) => upsertDependant(dependants, savedDependant)),
  });
}

export function useDeleteDependant() {
  const api = useApi();
  const updateCachedDependants = useUpdateCachedDependants();
  return useMutation({
    mutationFn: (id: string) =>
      api.call(dependantApi.deleteDependant, { params: { id } }).catch(ignoreNotFound),
    onSuccess: (_response, deletedId) =>
      updateCachedDependants((dependants) => dependants.filter(({ id }) => id !== deletedId)),
  });
}
