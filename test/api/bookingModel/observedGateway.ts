import type {
  CheckoutOrder,
  PaymentProvider,
  RefundOrder,
  WebhookCall,
} from '@buriti/server/integrations/paymentProvider';
import { Ledger, type Checkout } from '../../../dev/gateway/ledger';

/** With `losing_responses`, each call takes effect and then fails, like a timeout. */
export const AVAILABILITIES = ['up', 'down', 'losing_responses'] as const;

/** The test gateway without HTTP. It reports what the server learns, so that the model can learn the same. */
export class ObservedGateway implements PaymentProvider {
  readonly ledger = new Ledger();
  availability: (typeof AVAILABILITIES)[number] = 'up';
  lastOrderedPaymentId = '';

  constructor(private readonly onAnswer: (checkout: Checkout) => void) {}

  async createCheckout(order: CheckoutOrder) {
    this.lastOrderedPaymentId = order.paymentId;
    const { ref } = await this.performCall(() => this.ledger.createCheckout(order));
    return { ref, url: `https://gateway.example/${ref}` };
  }

  async getCheckout(ref: string) {
    const checkout = await this.performCall(() => ({ ...this.ledger.getCheckout(ref) }));
    this.onAnswer(checkout);
    return checkout;
  }

  closeCheckout(ref: string) {
    return this.performCall(() => this.ledger.updateCheckout(ref, { isClosed: true }));
  }

  refund(order: RefundOrder) {
    return this.performCall(() => this.ledger.requestRefund(order));
  }

  readWebhook({ rawBody }: WebhookCall) {
    return Promise.resolve(rawBody.toString());
  }

  private performCall<Result>(operation: () => Result): Promise<Result> {
    if (this.availability === 'up') return Promise.resolve(operation());
    if (this.availability === 'losing_responses') operation();
    return Promise.reject(new Error(`The gateway is ${this.availability}`));
  }
}
