import type { LiveEvent } from '@buriti/contracts/api/events';
import { staffSessionApi } from '@buriti/contracts/staff/session';
import { focusManager, type Query, type QueryFilters } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { queryClient } from './queryClient';

const RECONNECT_DELAY_MS = 5_000;

const subscribeToVisibility = (onChange: () => void) => focusManager.subscribe(onChange);

function isQueryAffected({ meta }: Query, { topic, memberId }: LiveEvent): boolean {
  if (!meta?.topics) return false;
  if (memberId && meta.memberId && memberId !== meta.memberId) return false;
  return topic === 'all' || meta.topics.includes(topic);
}

async function refetchQueries(event: LiveEvent): Promise<void> {
  const filters: QueryFilters = { predicate: (query) => isQueryAffected(query, event) };
  // A first fetch that is in flight may predate the change, and invalidation alone would reuse it.
  await queryClient.cancelQueries({ ...filters, type: 'active' });
  await queryClient.invalidateQueries(filters);
}

/** Refetches queries on server-sent events. A hidden tab disconnects: HTTP/1.1 allows six connections a host. */
export function useLiveEvents(): void {
  const isVisible = useSyncExternalStore(subscribeToVisibility, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const [reconnectCount, setReconnectCount] = useState(0);

  useEffect(() => {
    if (!isVisible || !isOnline) return;
    let reconnectTimer: number | undefined;
    const source = new EventSource(staffSessionApi.streamEvents.path);
    source.onmessage = ({ data }: MessageEvent<string>) => void refetchQueries(JSON.parse(data) as LiveEvent);
    source.onerror = () => {
      // EventSource reconnects by itself, except after an HTTP error status.
      if (source.readyState !== EventSource.CLOSED) return;
      // It does not expose that status, which may be 401.
      void refetchQueries({ topic: 'sessions' });
      reconnectTimer = window.setTimeout(() => setReconnectCount(reconnectCount + 1), RECONNECT_DELAY_MS);
    };
    return () => {
      clearTimeout(reconnectTimer);
      source.close();
    };
  }, [isVisible, isOnline, reconnectCount]);
}
