import { fileURLToPath } from 'node:url';
import { startHttpServer } from '@buriti/server/httpServer';
import express from 'express';
import createPaymentProvider from './adapter';
import { createApiRouter } from './apiRouter';
import { createCardFormRouter } from './cardFormRouter';
import { Ledger, type Checkout, type Decision } from './ledger';
import { LATE_APPROVAL_SECONDS, type TestCard } from './testCards';
import { WebhookSender } from './webhookSender';

const LOOPBACK_HOST = '127.0.0.1';
const SECRET = 'test-gateway-secret';

interface GatewayOptions {
  /** 0, the default, picks a free port. */
  port?: number;
  /** Loopback by default; 0.0.0.0 also serves the local network. */
  host?: string;
  /** The host in the URL of the card form. */
  publicHost?: string;
  stateFile?: string;
  webhookUrl?: string;
}

/** `down` responds 503. `hanging` performs each call and never responds, so its caller cannot know the outcome. */
type Availability = 'up' | 'down' | 'hanging';

/** Starts a payment gateway that decides by test card number. */
export async function startTestGateway(options: GatewayOptions = {}) {
  const { port = 0, host = LOOPBACK_HOST, publicHost = LOOPBACK_HOST } = options;
  const ledger = new Ledger(options.stateFile);
  const webhooks = new WebhookSender(SECRET);
  if (options.webhookUrl) webhooks.urls = [options.webhookUrl];
  const timers: NodeJS.Timeout[] = [];
  let availability: Availability = 'up';

  /** Resolves once the webhook has been answered, held or dropped. */
  async function decideCheckout(ref: string, decision: Decision): Promise<void> {
    ledger.decideCheckout(ref, decision);
    await webhooks.announceChange(ref);
  }

  function scheduleLateApproval({ ref, status, approvesAtMs }: Checkout): void {
    if (status !== 'pending' || approvesAtMs === undefined) return;
    const delayMs = Math.max(0, approvesAtMs - Date.now());
    timers.push(setTimeout(() => void decideCheckout(ref, { status: 'approved' }), delayMs));
  }

  function chargeCard(ref: string, { outcome, declineReason }: TestCard): void {
    if (outcome === 'late') {
      ledger.updateCheckout(ref, { approvesAtMs: Date.now() + LATE_APPROVAL_SECONDS * 1000 });
      scheduleLateApproval(ledger.getCheckout(ref));
    } else {
      void decideCheckout(ref, { status: outcome, declineReason });
    }
  }

  const app = express();
  app.use('/api', (_request, response, next) => {
    if (availability === 'hanging') response.json = () => response;
    if (availability === 'down') response.sendStatus(503);
    else next();
  });
  app.use(
    '/api',
    createApiRouter(ledger, SECRET, (ref) => `http://${publicHost}:${server.port}/pay/${ref}`),
  );
  app.use('/pay', createCardFormRouter(ledger, chargeCard));
  const server = await startHttpServer(app, host, port);
  ledger.checkouts.forEach(scheduleLateApproval);

  const url = `http://${LOOPBACK_HOST}:${server.port}`;
  return {
    url,
    ledger,
    webhooks,
    provider: createPaymentProvider(url, SECRET),
    /** The settings that connect a separate server process to this gateway. */
    environment: {
      PAYMENT_ADAPTER: fileURLToPath(new URL('adapterLoader.js', import.meta.url)),
      TEST_GATEWAY_URL: url,
      TEST_GATEWAY_SECRET: SECRET,
    },
    decideCheckout,
    setAvailability(value: Availability): void {
      availability = value;
    },
    resetControls(): void {
      availability = 'up';
      ledger.refundOutcome = 'done';
      webhooks.mode = 'send';
      webhooks.heldRefs = [];
    },
    async stop(): Promise<void> {
      timers.forEach(clearTimeout);
      await server.close(0);
    },
  };
}
