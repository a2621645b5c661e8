import {
  calculateEndDate,
  toLocalDate,
  type Entitlement,
  type SubscriptionPlan,
} from '../../src/domain';
import type { Clock, SubscriptionService } from '../../src/services/interfaces';

export const FAKE_STORE_MODES = ['succeed', 'cancel', 'slow', 'fail'] as const;
export type FakeStoreMode = (typeof FAKE_STORE_MODES)[number];

const SLOW_MODE_DELAY_MS = 3000;

export const FAKE_SUBSCRIPTION_PLANS: readonly SubscriptionPlan[] = [
  {
    id: 'supporter-monthly',
    name: 'Supporter, monthly',
    pricePaise: 199_00,
    durationMonths: 1,
    benefits: ['Priority help on WhatsApp', 'Cancel at any time'],
  },
  {
    id: 'supporter-yearly',
    name: 'Supporter, yearly',
    pricePaise: 1_990_00,
    durationMonths: 12,
    benefits: ['Priority help on WhatsApp', 'Help with importing your register', 'Two months free'],
  },
];

export interface FakeSubscriptionService extends SubscriptionService {
  /** `slow` and `fail` affect every method, and `cancel` only `purchase`. */
  mode: FakeStoreMode;
  plans: readonly SubscriptionPlan[];
  entitlement: Entitlement | null;
}

export function createFakeSubscriptionService(
  clock: Clock = { getNowMs: () => Date.now() },
): FakeSubscriptionService {
  async function simulateStoreRequest(): Promise<void> {
    if (service.mode === 'fail') throw new Error('The fake store is in mode "fail"');
    if (service.mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_MODE_DELAY_MS));
    }
  }

  const service: FakeSubscriptionService = {
    canPurchase: true,
    mode: 'succeed',
    plans: FAKE_SUBSCRIPTION_PLANS,
    entitlement: null,
    async listPlans() {
      await simulateStoreRequest();
      return [...service.plans];
    },
    async purchase(planId) {
      await simulateStoreRequest();
      if (service.mode === 'cancel') return { outcome: 'cancelled' };
      const plan = service.plans.find(({ id }) => id === planId);
      if (!plan) throw new RangeError(`No plan has planId ${planId}`);
      const endDate = calculateEndDate(toLocalDate(clock.getNowMs()), {
        unitCount: plan.durationMonths,
        durationUnit: 'month',
      });
      service.entitlement = { planId, planName: plan.name, endDate };
      return { outcome: 'purchased', entitlement: service.entitlement };
    },
    async restore() {
      await simulateStoreRequest();
      const { entitlement } = service;
      return entitlement ? { outcome: 'restored', entitlement } : { outcome: 'nothingToRestore' };
    },
    async status() {
      await simulateStoreRequest();
      return service.entitlement;
    },
  };
  return service;
}
