import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useColors } from '../../theme/useColors';

/** Pull to refresh. The spinner follows only the user's gesture, not background refetches. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const colors = useColors();
  const isOffline = useIsOffline();
  const [isRefreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      // A refetch stays pending while offline.
      refreshing={isRefreshing && !isOffline}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
      }}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.card}
    />
  );
}
