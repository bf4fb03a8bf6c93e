import { createHmac } from 'node:crypto';

export const SIGNATURE_HEADER = 'X-Gateway-Signature';

export function computeSignature(secret: string, body: string | Buffer): Buffer {
  return createHmac('sha256', secret).update(body).digest();
}
