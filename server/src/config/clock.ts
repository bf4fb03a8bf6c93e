/** Rules read the time only from here, never from `new Date()` or SQL `now()`, so that tests can move it. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
