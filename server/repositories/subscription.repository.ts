export interface SubscriptionRecord {
  productId: string;
  /** Null for a subscription with no end. */
  expiresAtMs: number | null;
}

export interface SubscriptionRepository {
  findSubscription: (accountId: string) => Promise<SubscriptionRecord | null>;
  /** Resolves to false when no account has this email address. */
  saveSubscription: (email: string, subscription: SubscriptionRecord) => Promise<boolean>;
}
