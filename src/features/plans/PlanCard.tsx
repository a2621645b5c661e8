import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  DetailRow,
  Divider,
  IconButton,
  ListRow,
  Panel,
  PendingSyncBadge,
} from '../../components';
import {
  formatRupees,
  getPlanPricePaise,
  isPendingSync,
  joinDetails,
  type Plan,
  type Shift,
} from '../../domain';
import { formatDuration, t } from '../../i18n';
import { spacing } from '../../theme';

/** A price longer than ₹99,999 would truncate the name, so it gets a row of its own. */
const MAX_TITLE_PRICE_LENGTH = 7;

interface PlanCardProps {
  plan: Plan;
  activeShifts: readonly Shift[];
  studentCount: number;
  onEdit: () => void;
  onOpenMenu: () => void;
}

export function PlanCard({ plan, activeShifts, studentCount, onEdit, onOpenMenu }: PlanCardProps) {
  const isShiftPlan = plan.type === 'shift';
  const shiftPrices = (isShiftPlan ? activeShifts : []).flatMap((shift) => {
    const pricePaise = getPlanPricePaise(plan, [shift.id]);
    return pricePaise === null ? [] : [{ shift, pricePaise }];
  });
  const needsShiftPrice = isShiftPlan && shiftPrices.length === 0;
  const hasPriceRow = !isShiftPlan && formatRupees(plan.pricePaise).length > MAX_TITLE_PRICE_LENGTH;
  const hasRegistrationFee = plan.registrationFeePaise > 0;
  const hasDeposit = plan.depositPaise > 0;

  return (
    <Panel style={styles.panel}>
      <View style={styles.titleRow}>
        <ListRow
          title={plan.name}
          titleVariant="rowTitle"
          subtitle={joinDetails([
            t(`common:planType.${plan.type}`),
            plan.isUnreserved && t('common:unreserved'),
            formatDuration(plan),
            studentCount > 0 && t('common:studentCount', { count: studentCount }),
          ])}
          trailing={isShiftPlan || hasPriceRow ? undefined : formatRupees(plan.pricePaise)}
          actions={
            <IconButton
              icon={EllipsisVertical}
              label={t('plans:options', { name: plan.name })}
              onPress={onOpenMenu}
            />
          }
          onPress={onEdit}
        >
          {(needsShiftPrice || isPendingSync(plan)) && (
            <>
              {needsShiftPrice && <Badge tone="warning" label={t('plans:plan.needsShiftPrice')} />}
              {isPendingSync(plan) && <PendingSyncBadge />}
            </>
          )}
        </ListRow>
      </View>
      {(shiftPrices.length > 0 || hasPriceRow || hasRegistrationFee || hasDeposit) && (
        <View style={styles.prices}>
          <Divider dashed />
          {hasPriceRow && (
            <DetailRow label={t('plans:plan.fee')} value={formatRupees(plan.pricePaise)} />
          )}
          {shiftPrices.map(({ shift, pricePaise }) => (
            <DetailRow key={shift.id} label={shift.name} value={formatRupees(pricePaise)} />
          ))}
          {hasRegistrationFee && (
            <DetailRow
              label={t('plans:plan.registrationOnce')}
              value={formatRupees(plan.registrationFeePaise)}
            />
          )}
          {hasDeposit && (
            <DetailRow label={t('plans:plan.deposit')} value={formatRupees(plan.depositPaise)} />
          )}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: 2 },
  titleRow: { marginRight: -spacing.lg },
  prices: { gap: spacing.sm, paddingBottom: spacing.md },
});
