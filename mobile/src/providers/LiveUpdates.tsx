import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { subscribeToLiveEvents } from '../api/liveEvents';
import { invalidateTopic } from '../api/queryClient';
import { useIsOffline } from '../hooks/useIsOffline';
import { useDevice } from './environment';
import { useSession } from './sessionContext';

const subscribeToFocus = (onChange: () => void) => focusManager.subscribe(onChange);

/** Holds the event stream open while the app is online and in the foreground, and refetches what changed. */
export function LiveUpdates() {
  const { api, queryClient } = useSession();
  const { eventStream } = useDevice();
  const isOffline = useIsOffline();
  const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());

  useEffect(() => {
    if (isOffline || !isInForeground) return;
    return subscribeToLiveEvents(api, eventStream, ({ topic }) => void invalidateTopic(queryClient, topic));
  }, [api, eventStream, queryClient, isOffline, isInForeground]);

  return null;
}
