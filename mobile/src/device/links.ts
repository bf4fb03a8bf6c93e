export interface Links {
  /** Opens a page in the in-app browser. Rejects unless `url` is https. */
  openPage: (url: string) => Promise<void>;
  /** Resolves when the browser closes. That says nothing about the payment: ask the server. */
  openHostedForm: (url: string) => Promise<void>;
  closeHostedForm: () => void;
  /** Rejects on a device without a dialler. */
  openDialler: (phone: string) => Promise<void>;
}
