export type ProductKind = 'lifetime' | 'annual' | 'monthly';

export type Entitlement =
  | { tier: 'free' }
  /** `expiresAtMs` is null when the store states no expiry. */
  | { tier: 'pro'; source: ProductKind; expiresAtMs: number | null };

export interface Offering {
  kind: ProductKind;
  /** The store's localised price, such as "24,99 €". */
  displayPrice: string;
  /** In the currency of `displayPrice`. Only for comparing offerings. */
  price?: number;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' | 'pending' | 'refused' };

export type PurchaseListener = (entitlement: Entitlement) => void;

/** The app store. Every request rejects when the store cannot be reached. */
export interface EntitlementProvider {
  getOfferings(): Promise<Offering[]>;
  purchase(kind: ProductKind): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Calls `listener` with what each purchase event grants, such as a renewal or the approval of a pending payment. */
  subscribeToPurchases(listener: PurchaseListener): () => void;
  /** Opens the store's page on which the user changes or cancels the subscription of `kind`. */
  openSubscriptionManagement(kind: ProductKind): Promise<void>;
}
