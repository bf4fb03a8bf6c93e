import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { RefundStatus } from '@buriti/contracts/api/payments';
import type { CheckoutOrder, CheckoutState, RefundOrder } from '@buriti/server/integrations/paymentProvider';

export interface Checkout extends CheckoutState {
  ref: string;
  paymentId: string;
  expiresAtMs: number;
  returnUrl: string;
  isClosed: boolean;
  /** Set once a card that answers late has been submitted. */
  approvesAtMs?: number;
}

export type Decision = Partial<CheckoutState> & { status: 'approved' | 'declined' };

type GatewayRefund = RefundOrder & { status: RefundStatus };

/** The checkouts and refunds of the test gateway. With `stateFile`, they survive a restart. */
export class Ledger {
  /** The status of each new refund, and of a pending one when it is requested again. */
  refundOutcome: RefundStatus = 'done';
  readonly checkouts = new Map<string, Checkout>();
  readonly refunds = new Map<string, GatewayRefund>();
  private readonly checkoutsByPaymentId = new Map<string, Checkout>();

  constructor(private readonly stateFile?: string) {
    if (!stateFile || !existsSync(stateFile)) return;
    const state = JSON.parse(readFileSync(stateFile, 'utf8')) as {
      checkouts: Checkout[];
      refunds: GatewayRefund[];
    };
    for (const checkout of state.checkouts) this.indexCheckout(checkout);
    for (const refund of state.refunds) this.refunds.set(refund.refundId, refund);
  }

  createCheckout({ expiresAt, ...order }: CheckoutOrder): Checkout {
    const existing = this.checkoutsByPaymentId.get(order.paymentId);
    if (existing) return existing;
    const checkout: Checkout = {
      ...order,
      ref: `chk_${randomBytes(10).toString('hex')}`,
      expiresAtMs: expiresAt.getTime(),
      status: 'pending',
      isClosed: false,
    };
    this.indexCheckout(checkout);
    this.saveState();
    return checkout;
  }

  getCheckout(ref: string): Checkout {
    const checkout = this.checkouts.get(ref);
    if (!checkout) throw new Error(`The test gateway has no checkout with ref ${ref}`);
    return checkout;
  }

  updateCheckout(ref: string, changes: Partial<Checkout>): void {
    Object.assign(this.getCheckout(ref), changes);
    this.saveState();
  }

  /** Applies to a closed or declined checkout too, as at a real vendor. An approval is final. */
  decideCheckout(ref: string, decision: Decision): void {
    if (this.getCheckout(ref).status === 'approved') return;
    this.updateCheckout(ref, { declineReason: undefined, ...decision });
  }

  /** Accepts a second refund of one checkout under a new `refundId`, so that tests can detect one. */
  requestRefund(order: RefundOrder): RefundStatus {
    const existing = this.refunds.get(order.refundId);
    if (existing && existing.status !== 'pending') return existing.status;
    const checkout = this.checkouts.get(order.ref);
    const isRefundable = checkout?.status === 'approved' && order.amountCents <= checkout.amountCents;
    const status = isRefundable ? this.refundOutcome : 'failed';
    this.refunds.set(order.refundId, { ...order, status });
    this.saveState();
    return status;
  }

  private indexCheckout(checkout: Checkout): void {
    this.checkouts.set(checkout.ref, checkout);
    this.checkoutsByPaymentId.set(checkout.paymentId, checkout);
  }

  private saveState(): void {
    if (!this.stateFile) return;
    const state = { checkouts: [...this.checkouts.values()], refunds: [...this.refunds.values()] };
    const temporaryFile = `${this.stateFile}.tmp`;
    mkdirSync(path.dirname(this.stateFile), { recursive: true });
    writeFileSync(temporaryFile, JSON.stringify(state));
    renameSync(temporaryFile, this.stateFile);
  }
}
