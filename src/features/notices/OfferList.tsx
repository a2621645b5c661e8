import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Badge,
  Banner,
  Button,
  EmptyState,
  ErrorState,
  Figure,
  Icon,
  Panel,
  Skeleton,
  Text,
} from '../../components';
import { formatCount, formatRupees, type SubscriptionPlan } from '../../domain';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { formatFullDate } from '../../i18n';
import { spacing } from '../../theme';
import { OFFERS_QUERY_KEY, useStoreRequest, type StoreOutcome } from './useStoreRequest';

const OUTCOME_BANNERS: Record<
  StoreOutcome,
  { tone: 'success' | 'info' | 'error'; message: string }
> = {
  purchased: { tone: 'success', message: 'Thank you. Your subscription is active.' },
  restored: { tone: 'success', message: 'Your subscription has been restored.' },
  cancelled: { tone: 'info', message: 'Checkout cancelled. You have not been charged.' },
  nothingToRestore: { tone: 'info', message: 'No earlier purchase was found.' },
  unavailable: {
    tone: 'info',
    message:
      'Purchases are not available in this version. Every feature of Baithak works without one.',
  },
  failed: {
    tone: 'error',
    message: 'The store did not answer. Try again, or use Restore if you were charged.',
  },
};

interface OfferCardProps {
  plan: SubscriptionPlan;
  isCurrent: boolean;
  disabled: boolean;
  onPurchase: () => Promise<void>;
}

function OfferCard({ plan, isCurrent, disabled, onPurchase }: OfferCardProps) {
  const priceText = formatRupees(plan.pricePaise);
  return (
    <Panel label={plan.name} trailing={isCurrent && <Badge tone="success" label="Your plan" />}>
      <Figure value={priceText} label={`for ${formatCount(plan.durationMonths, 'month')}`} />
      {plan.benefits.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon icon={Check} tone="success" size={18} />
          <Text style={styles.benefitText}>{benefit}</Text>
        </View>
      ))}
      {!isCurrent && (
        <Button label={`Subscribe for ${priceText}`} disabled={disabled} onPress={onPurchase} />
      )}
    </Panel>
  );
}

export function OfferList() {
  const { subscriptions } = useServices();
  const today = useToday();
  const { runStoreRequest, isPending, outcome } = useStoreRequest();
  const {
    data: offers,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: OFFERS_QUERY_KEY,
    async queryFn() {
      const [plans, entitlement] = await Promise.all([
        subscriptions.listPlans(),
        subscriptions.status(),
      ]);
      return { plans, entitlement };
    },
  });

  if (!offers) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        {isFetching ? (
          <Skeleton shape="panel" count={2} />
        ) : (
          <ErrorState title="Could not load offers" onRetry={() => refetch()} />
        )}
      </ScrollView>
    );
  }

  const { plans, entitlement } = offers;
  const isActive = entitlement !== null && entitlement.endDate >= today;
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {entitlement && (
          <Banner
            tone={isActive ? 'success' : 'info'}
            message={`${entitlement.planName} ${isActive ? 'runs until' : 'ended on'} ${formatFullDate(entitlement.endDate)}.`}
          />
        )}
        {plans.length === 0 && (
          <EmptyState
            illustration="receipt"
            title="No offers right now"
            message="Every feature of Baithak works without a subscription."
          />
        )}
        {plans.map((plan) => (
          <OfferCard
            key={plan.id}
            plan={plan}
            isCurrent={isActive && entitlement.planId === plan.id}
            disabled={isPending}
            onPurchase={() => runStoreRequest(() => subscriptions.purchase(plan.id))}
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        {isPending && <Banner message="Waiting for the store…" />}
        {outcome && <Banner {...OUTCOME_BANNERS[outcome]} />}
        <Button
          variant="text"
          label="Restore a purchase"
          disabled={isPending}
          onPress={() => runStoreRequest(() => subscriptions.restore())}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  benefitText: { flex: 1 },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
