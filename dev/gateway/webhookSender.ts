import { computeSignature, SIGNATURE_HEADER } from './signature';

const DELIVERY_TIMEOUT_MS = 30_000;

/** Sends signed webhooks. It never retries, so a failed delivery is a lost webhook. */
export class WebhookSender {
  mode: 'send' | 'hold' | 'drop' = 'send';
  /** Deliveries rotate over these, as behind a load balancer. */
  urls: string[] = [];
  heldRefs: string[] = [];
  private deliveryCount = 0;

  constructor(private readonly secret: string) {}

  /** Sends, holds or drops the webhook for `ref`, according to `mode`. */
  async announceChange(ref: string): Promise<void> {
    if (this.mode === 'hold') this.heldRefs.push(ref);
    if (this.mode === 'send') await this.deliver(ref);
  }

  async releaseHeld(): Promise<void> {
    for (const ref of this.heldRefs.splice(0)) await this.deliver(ref);
  }

  /** Ignores `mode`. Returns the HTTP status, or null if the receiver did not respond. */
  async deliver(ref: string): Promise<number | null> {
    const url = this.urls[this.deliveryCount++ % this.urls.length];
    if (!url) return null;
    const body = JSON.stringify({ event: 'checkout.updated', ref });
    const headers = {
      'Content-Type': 'application/json',
      [SIGNATURE_HEADER]: computeSignature(this.secret, body).toString('hex'),
    };
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body,
        signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
      });
      await response.arrayBuffer();
      return response.status;
    } catch {
      return null;
    }
  }
}
