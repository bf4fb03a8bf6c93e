import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getServerNow } from '../../../api/serverClock';

/** The server's time, updated every `intervalMs` and when the app resumes, since timers stop in the background. */
export function useServerNow(intervalMs = 15_000): number {
  const [nowMs, setNowMs] = useState(getServerNow);

  useEffect(() => {
    const updateTime = () => setNowMs(getServerNow());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
}
