import { createHmac, hash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so an unkeyed hash is enough. */
export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Keyed hash for low-entropy values (codes, CPFs), which a database leak would otherwise expose to brute force. */
export function computeHmac(appSecret: string, parts: unknown[]): Buffer {
  return createHmac('sha256', appSecret).update(JSON.stringify(parts)).digest();
}
