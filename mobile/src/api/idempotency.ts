import { randomUUID } from 'expo-crypto';
import { ApiError } from './ApiError';

function isRefusal(error: unknown): boolean {
  // A 429 is sent before the key is looked up, so it says nothing about an earlier attempt.
  return (
    error instanceof ApiError && error.status !== undefined && error.status < 500 && error.status !== 429
  );
}

/**
 * Returns a function that runs `send` with an Idempotency-Key. Requests with the same `fingerprint` share a
 * key until one succeeds or is refused, so a retry after a lost response creates nothing twice.
 */
export function createIdempotentSender() {
  const unresolvedKeys = new Map<string, string>();

  return async function sendIdempotently<Result>(
    fingerprint: string,
    send: (key: string) => Promise<Result>,
  ) {
    const key = unresolvedKeys.get(fingerprint) ?? randomUUID();
    unresolvedKeys.set(fingerprint, key);
    try {
      const result = await send(key);
      unresolvedKeys.delete(fingerprint);
      return result;
    } catch (error) {
      if (isRefusal(error)) unresolvedKeys.delete(fingerprint);
      throw error;
    }
  };
}
