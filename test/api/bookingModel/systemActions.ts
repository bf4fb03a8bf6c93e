import { receiveWebhook } from '@buriti/server/services/payments/receiveWebhook';
import { runDueJobs, runJob } from '../../support/jobs';
import { captureOutcome, selectItem, type Action } from './action';
import type { Fixture } from './fixture';
import { AVAILABILITIES } from './observedGateway';

// Steps that land on the end of a hold and on the cancel deadline, and just beside them.
const TIME_STEPS_MINUTES = [1, 1, 14, 15, 15, 16, 60, 24 * 60];
/** Keeps a sequence inside the period for which the server polls a checkout whose webhook was lost. */
const MAX_ELAPSED_MINUTES = 4 * 24 * 60;

function deliverWebhook({ context }: Fixture, ref: string): Promise<void> {
  return receiveWebhook(context, {
    rawBody: Buffer.from(ref),
    headers: new Headers(),
    query: new URLSearchParams(),
  });
}

/** One decision in three sends no webhook: it is lost, unless `deliverWebhook` selects it later. */
function defineDecision(status: 'approved' | 'declined', weight: number): Action {
  return {
    weight,
    async run(fixture, { targetIndex, variantIndex }) {
      const { ledger } = fixture.gateway;
      const checkout = selectItem(
        [...ledger.checkouts.values()].filter((item) => item.status !== 'approved'),
        targetIndex,
      );
      if (!checkout) return;
      const surchargeCents = variantIndex % 5 === 4 ? 137 : 0;
      ledger.decideCheckout(checkout.ref, { status, amountCents: checkout.amountCents + surchargeCents });
      if (variantIndex % 3 !== 2) await deliverWebhook(fixture, checkout.ref);
    },
  };
}

export function advanceTime({ context, model }: Fixture, minutes: number): void {
  context.clock.advanceBy({ minutes });
  model.minute += minutes;
}

export async function runAllJobs({ context }: Fixture): Promise<void> {
  await runJob(context, 'end_expired_holds');
  for (const error of await runDueJobs(context)) await captureOutcome(Promise.reject(error as Error));
  await runJob(context, 'anonymize_bookings');
}

export const systemActions = {
  approveCheckout: defineDecision('approved', 11),
  declineCheckout: defineDecision('declined', 5),
  deliverWebhook: {
    weight: 5,
    async run(fixture, { variantIndex }) {
      const ref = selectItem([...fixture.gateway.ledger.checkouts.keys()], variantIndex);
      if (ref) await deliverWebhook(fixture, ref);
    },
  },
  setAvailability: {
    weight: 4,
    run({ gateway }, { variantIndex }) {
      gateway.availability =
        gateway.availability === 'up' ? (AVAILABILITIES[variantIndex % 4] ?? 'up') : 'up';
    },
  },
  setRefundOutcome: {
    weight: 2,
    run({ gateway }, { variantIndex }) {
      gateway.ledger.refundOutcome =
        selectItem(['done', 'pending', 'failed'] as const, variantIndex) ?? 'done';
    },
  },
  advanceTime: {
    weight: 7,
    run(fixture, { variantIndex }) {
      if (fixture.model.minute < MAX_ELAPSED_MINUTES)
        advanceTime(fixture, selectItem(TIME_STEPS_MINUTES, variantIndex) ?? 0);
    },
  },
  runJobs: { weight: 4, run: runAllJobs },
} satisfies Record<string, Action>;
