import { useDeferredValue, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { Banner, CorrectionBanner, FormScreen, Header } from '../../components';
import { useAccess } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { PaymentDateField } from '../../shared/payments/PaymentDateField';
import type { RejectedEntry } from '../../sync';
import { UnrecordedAmountBanner } from '../fees/collect/UnrecordedAmountBanner';
import { EnrolmentFooter } from './EnrolmentFooter';
import { TenderField } from './fields/PaidFields';
import { MembershipSection } from './MembershipSection';
import { PaymentSection } from './PaymentSection';
import type { EnrolmentFormState } from './useEnrolmentForm';

interface EnrolmentFormScreenProps {
  title: string;
  saveLabel: string;
  state: EnrolmentFormState;
  correctedEntry: RejectedEntry | undefined;
  /** `false` for a form that issues no invoice. */
  issuesInvoice?: boolean;
  onSave: () => Promise<void>;
  onSavePaidInFull?: () => Promise<void>;
  children: ReactNode;
}

export function EnrolmentFormScreen(props: EnrolmentFormScreenProps) {
  const { title, saveLabel, state, correctedEntry, issuesInvoice = true, children } = props;
  const { onSave, onSavePaidInFull } = props;
  const hasFeeAccess = useAccess('fees');
  const isBillingShown = issuesInvoice && hasFeeAccess && state.membership.plan !== null;
  return (
    <FormProvider {...state.form}>
      <FormScreen
        header={<Header title={title} hasBackButton />}
        footer={
          <EnrolmentFooter
            label={saveLabel}
            billing={isBillingShown ? state.billing : null}
            error={state.saveError}
            onSave={onSave}
            onSavePaidInFull={onSavePaidInFull}
          />
        }
      >
        <CorrectionBanner correctedEntry={correctedEntry} />
        {children}
      </FormScreen>
    </FormProvider>
  );
}

interface EnrolmentSectionsProps {
  state: EnrolmentFormState;
  seatFooter?: ReactNode;
  studentName?: string;
  /** The main button records the total while no paid amount is typed. */
  isPaidInFullByDefault?: boolean;
  children?: ReactNode;
}

/** The membership and its payment. `children` go under the dates. */
export function EnrolmentSections(props: EnrolmentSectionsProps) {
  const { state, children } = props;
  const { form, membership } = state;
  // The payment starts below the keyboard or at the bottom edge, so it mounts in a second render.
  const isPaymentMounted = useDeferredValue(true, false);

  function resetCharges() {
    form.setValue('billing.feeText', null);
    form.setValue('billing.keepsPrice', null);
    form.setValue('billing.registrationFeePaise', null);
  }

  return (
    <>
      <MembershipSection
        seatFooter={props.seatFooter}
        form={form}
        draft={membership}
        onPriceChange={resetCharges}
      />
      {membership.plan && children}
      {membership.plan && isPaymentMounted && <EnrolmentPayment {...props} />}
    </>
  );
}

function EnrolmentPayment({ state, studentName, isPaidInFullByDefault }: EnrolmentSectionsProps) {
  const hasFeeAccess = useAccess('fees');
  const { form, billing, paidOn, correctedPayment } = state;
  if (!hasFeeAccess) return <Banner message={t('enrolment:payment.issuedUnpaid')} />;

  const defaultPaidPaise = isPaidInFullByDefault ? billing.toCollectPaise : 0;
  const recordedPaise = billing.isPaidAmountTyped ? billing.paidPaise : defaultPaidPaise;
  return (
    <>
      <PaymentSection state={state} defaultPaidPaise={defaultPaidPaise} />
      <TenderField state={state} amountPaise={recordedPaise} studentName={studentName} />
      {recordedPaise > 0 && (
        <PaymentDateField
          label={t('enrolment:payment.date')}
          value={paidOn}
          onChange={(date) => form.setValue('billing.paidOn', date, { shouldDirty: true })}
        />
      )}
      {correctedPayment && billing.isValid && (
        <UnrecordedAmountBanner
          receivedPaise={correctedPayment.amountPaise}
          recordedPaise={billing.paidPaise}
        />
      )}
    </>
  );
}
