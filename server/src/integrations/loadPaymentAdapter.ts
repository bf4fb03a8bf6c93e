import { pathToFileURL } from 'node:url';
import { ConfigurationError } from '../config/settings';
import type { PaymentProvider } from './paymentProvider';

const REQUIRED_METHODS = ['createCheckout', 'getCheckout', 'closeCheckout', 'refund', 'readWebhook'] as const;

interface AdapterModule {
  default: () => PaymentProvider | Promise<PaymentProvider>;
}

export async function loadPaymentAdapter(modulePath: string): Promise<PaymentProvider> {
  try {
    const adapterModule = (await import(pathToFileURL(modulePath).href)) as AdapterModule;
    const provider = await adapterModule.default();
    const missingMethods = REQUIRED_METHODS.filter((name) => typeof provider[name] !== 'function');
    if (missingMethods.length > 0) throw new Error(`the provider lacks ${missingMethods.join(', ')}`);
    return provider;
  } catch (error) {
    throw new ConfigurationError(`PAYMENT_ADAPTER (${modulePath}) cannot be loaded: ${String(error)}`);
  }
}
