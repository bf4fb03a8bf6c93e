let clockOffsetMs = 0;

export function recordServerTime(serverTimeMs: number): void {
  if (serverTimeMs > 0) clockOffsetMs = serverTimeMs - Date.now();
}

/** The server's current time in Unix milliseconds. Use it for deadlines: the device's clock may be wrong. */
export function getServerNow(): number {
  return Date.now() + clockOffsetMs;
}
