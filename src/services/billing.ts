export interface Offer {
  /** The monthly price as the store formats it, such as "4,99 €". */
  price: string;
}

/** The store. Every method rejects when the store is unreachable or refuses. */
export interface Billing {
  getOffer(): Promise<Offer>;
  /** Resolves the signed result, or null when the user cancels. */
  subscribe(): Promise<string | null>;
  /** Resolves the latest signed result, or null when there is no purchase. */
  restore(): Promise<string | null>;
  /** Opens the system's subscription page. */
  openManage(): Promise<void>;
}
