import { StyleSheet, View } from 'react-native';

import { Divider, Panel, Text } from '../../../components';
import {
  addDaysToDate,
  formatRupees,
  type Charge,
  type Membership,
  type Plan,
} from '../../../domain';
import { useAccess } from '../../../hooks/useLibrary';
import { useToday } from '../../../hooks/useToday';
import { formatDate, formatPeriod, t } from '../../../i18n';
import { spacing } from '../../../theme';
import { describePrice } from '../billText';
import type { EnrolmentFormState } from '../useEnrolmentForm';

interface BillLineProps {
  label: string;
  note?: string;
  amountPaise: number;
}

function BillLine({ label, note, amountPaise }: BillLineProps) {
  return (
    <View accessible style={styles.line}>
      <View style={styles.labels}>
        <Text>{label}</Text>
        {note ? <Text variant="secondary">{note}</Text> : null}
      </View>
      <Text variant="amount" tone={amountPaise < 0 ? 'success' : 'default'}>
        {formatRupees(amountPaise)}
      </Text>
    </View>
  );
}

function describeFee(feePaise: number, periodCount: number): string {
  if (periodCount === 1) return t('enrolment:payment.fee');
  return t('enrolment:bill.fee', { price: formatRupees(feePaise / periodCount), periodCount });
}

function describeLocker({ name: locker, amountPaise }: Charge, periodCount: number): string {
  if (periodCount === 1) return t('enrolment:bill.locker', { locker });
  const price = formatRupees(amountPaise / periodCount);
  return t('enrolment:bill.lockerPeriods', { locker, price, periodCount });
}

function BillLines({ state, plan }: Pick<RenewalBillProps, 'state' | 'plan'>) {
  const today = useToday();
  const { feePaise, earlierDuePaise, advanceUsedPaise, toCollectPaise } = state.billing;
  const { quote } = state.membership;
  const periodCount = quote?.periodCount ?? 1;
  return (
    <>
      <BillLine
        label={describeFee(feePaise, periodCount)}
        note={describePrice(state, today) ?? plan.name}
        amountPaise={feePaise}
      />
      {quote?.lockerCharge && (
        <BillLine
          label={describeLocker(quote.lockerCharge, periodCount)}
          amountPaise={quote.lockerCharge.amountPaise}
        />
      )}
      {earlierDuePaise > 0 && (
        <BillLine label={t('enrolment:bill.earlierDue')} amountPaise={earlierDuePaise} />
      )}
      {advanceUsedPaise > 0 && (
        <BillLine label={t('enrolment:bill.advance')} amountPaise={-advanceUsedPaise} />
      )}
      <Divider dashed />
      <View accessible aria-live="polite" style={styles.line}>
        <Text variant="bodyStrong" style={styles.labels}>
          {t('enrolment:bill.toCollect')}
        </Text>
        <Text variant="heading">{formatRupees(toCollectPaise)}</Text>
      </View>
    </>
  );
}

interface RenewalBillProps {
  state: EnrolmentFormState;
  plan: Plan;
  latestMembership: Membership | null;
}

/** The period of a renewal and, for a member with `fees`, each line of what is to be collected. */
export function RenewalBill({ state, plan, latestMembership }: RenewalBillProps) {
  const today = useToday();
  const hasFeeAccess = useAccess('fees');
  const previousDate = addDaysToDate(state.membership.startDate, -1);
  return (
    <Panel>
      <View style={styles.period}>
        <Text variant="bodyStrong">{formatPeriod(state.membership, today)}</Text>
        {latestMembership?.endDate === previousDate && (
          <Text variant="secondary">
            {t('enrolment:bill.continues', { date: formatDate(previousDate, today) })}
          </Text>
        )}
      </View>
      <Divider dashed />
      {hasFeeAccess ? (
        <BillLines state={state} plan={plan} />
      ) : (
        <>
          <Text>{plan.name}</Text>
          <Text variant="secondary">{t('enrolment:payment.issuedUnpaid')}</Text>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  period: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
