const ACTIVITY_WINDOW_MS = 5_000;

let lastInputAt = Date.now();

export function trackUserActivity(): void {
  for (const eventName of ['pointerdown', 'keydown', 'click', 'popstate']) {
    window.addEventListener(eventName, () => (lastInputAt = Date.now()), { capture: true });
  }
}

/** False for a request that a timer or a live event started while the user was idle. */
export function isUserActive(): boolean {
  return Date.now() - lastInputAt < ACTIVITY_WINDOW_MS;
}
