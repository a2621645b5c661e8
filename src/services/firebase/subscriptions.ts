import { getEntitlementPath, SUBSCRIPTION_PLANS_PATH } from '../../domain';
import type { SubscriptionService } from '../interfaces';
import type { Transport } from './transport';

/** Store billing needs a native library that the app does not have, so nothing can be bought. */
export function createSubscriptionService(
  transport: Transport,
  getUserId: () => Promise<string | null>,
): SubscriptionService {
  return {
    canPurchase: false,
    listPlans: () =>
      transport.queryDocuments({
        collectionPath: SUBSCRIPTION_PLANS_PATH,
        orderBy: { fields: ['pricePaise'], direction: 'asc' },
      }),
    purchase: async () => ({ outcome: 'unavailable' }),
    restore: async () => ({ outcome: 'unavailable' }),
    async status() {
      const userId = await getUserId();
      return userId === null ? null : transport.getDocument(getEntitlementPath(userId));
    },
  };
}
