import { useEffect, useState } from 'react';

/** Counts down from mount. It reads the clock, since timers stop while the member is in the mail app. */
export function useCooldown(durationSeconds: number) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => {
      setRemainingSeconds(Math.max(0, durationSeconds - Math.round((Date.now() - startedAt) / 1000)));
    }, 1000);
    return () => clearInterval(interval);
  }, [isRunning, startedAt, durationSeconds]);

  function restartCooldown() {
    setStartedAt(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCooldown };
}
