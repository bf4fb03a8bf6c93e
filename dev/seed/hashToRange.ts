import { createHash } from 'node:crypto';

/** Maps `key` to an integer from `min` to `max` inclusive, so that every run seeds the same values. */
export function hashToRange(key: string, min: number, max: number): number {
  return min + (createHash('sha256').update(key).digest().readUInt32BE() % (max - min + 1));
}
