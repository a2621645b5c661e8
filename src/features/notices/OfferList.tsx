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
import { formatRupees, type SubscriptionPlan } from '../../domain';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { formatFullDate, t } from '../../i18n';
import { spacing } from '../../theme';
import { OFFERS_QUERY_KEY, useStoreRequest, type StoreOutcome } from './useStoreRequest';

const OUTCOME_TONES: Record<StoreOutcome, 'success' | 'info' | 'error'> = {
  purchased: 'success',
  restored: 'success',
  cancelled: 'info',
  nothingToRestore: 'info',
  unavailable: 'info',
  failed: 'error',
};

interface OfferCardProps {
  plan: SubscriptionPlan;
  isCurrent: boolean;
  disabled: boolean;
  /** Absent where nothing can be bought. */
  onPurchase?: () => Promise<void>;
}

function OfferCard({ plan, isCurrent, disabled, onPurchase }: OfferCardProps) {
  const priceText = formatRupees(plan.pricePaise);
  return (
    <Panel
      label={plan.name}
      trailing={isCurrent && <Badge tone="success" label={t('notices:offers.current')} />}
    >
      <Figure
        value={priceText}
        label={t('notices:offers.duration', { count: plan.durationMonths })}
      />
      {plan.benefits.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon icon={Check} tone="success" size={18} />
          <Text style={styles.benefitText}>{benefit}</Text>
        </View>
      ))}
      {!isCurrent && onPurchase && (
        <Button
          label={t('notices:offers.subscribe', { price: priceText })}
          disabled={disabled}
          onPress={onPurchase}
        />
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
          <ErrorState title={t('notices:offers.loadFailed')} onRetry={() => refetch()} />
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
            message={t(isActive ? 'notices:offers.runsUntil' : 'notices:offers.endedOn', {
              planName: entitlement.planName,
              date: formatFullDate(entitlement.endDate),
            })}
          />
        )}
        {plans.length === 0 && (
          <EmptyState
            illustration="receipt"
            title={t('notices:offers.emptyTitle')}
            message={t('notices:offers.emptyMessage')}
          />
        )}
        {plans.map((plan) => (
          <OfferCard
            key={plan.id}
            plan={plan}
            isCurrent={isActive && entitlement.planId === plan.id}
            disabled={isPending}
            onPurchase={
              subscriptions.canPurchase
                ? () => runStoreRequest(() => subscriptions.purchase(plan.id))
                : undefined
            }
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        {isPending && <Banner message={t('notices:offers.waiting')} />}
        {outcome && (
          <Banner tone={OUTCOME_TONES[outcome]} message={t(`notices:outcome.${outcome}`)} />
        )}
        {subscriptions.canPurchase ? (
          <Button
            variant="text"
            label={t('notices:offers.restore')}
            disabled={isPending}
            onPress={() => runStoreRequest(() => subscriptions.restore())}
          />
        ) : (
          <Banner message={t('notices:outcome.unavailable')} />
        )}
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
