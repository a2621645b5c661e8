import type { Entitlement, Notice, SubscriptionPlan } from '../../domain';
import type { Unsubscribe } from './device';

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'cancelled' }
  | { outcome: 'unavailable' };

export type RestoreResult =
  | { outcome: 'restored'; entitlement: Entitlement }
  | { outcome: 'nothingToRestore' }
  | { outcome: 'unavailable' };

/** Every method rejects when the store or the server cannot be reached. */
export interface SubscriptionService {
  /** When it is `false`, `purchase` and `restore` always answer `unavailable`. */
  canPurchase: boolean;
  listPlans(): Promise<SubscriptionPlan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  status(): Promise<Entitlement | null>;
}

export interface PushService {
  register(): Promise<'registered' | 'refused'>;
  onMessage(listener: (notice: Notice) => void): Unsubscribe;
  unregister(): Promise<void>;
}
