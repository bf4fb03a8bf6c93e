import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { queryKeys } from '../../../api/queryKeys';
import { useDevice } from '../../../providers/environment';

// The `offerSearch` root is never persisted, which keeps the position out of the offline cache.
const POSITION_KEY = [...queryKeys.offerSearch, 'position'];

/** Sorts by price until the member selects distance. Only that selection prompts for the permission. */
export function useOfferSort() {
  const { location } = useDevice();
  const queryClient = useQueryClient();
  const [isDistanceSelected, setDistanceSelected] = useState(false);

  const { data: position = null } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: location.getPermittedPosition,
    networkMode: 'always',
    // A new position would restart a list that the member is scrolling.
    refetchOnWindowFocus: false,
  });

  const positionRequest = useMutation({
    mutationFn: location.requestPosition,
    networkMode: 'always',
    onSuccess: async (result) => {
      await queryClient.cancelQueries({ queryKey: POSITION_KEY });
      queryClient.setQueryData(POSITION_KEY, result.position);
    },
  });

  return {
    position,
    origin: isDistanceSelected ? position : null,
    isLocating: positionRequest.isPending,
    locationFailure: positionRequest.data?.failure ?? null,
    selectPrice: () => {
      setDistanceSelected(false);
      positionRequest.reset();
    },
    selectDistance: () => {
      setDistanceSelected(true);
      if (!positionRequest.isPending) positionRequest.mutate();
    },
  };
}

export type OfferSort = ReturnType<typeof useOfferSort>;
