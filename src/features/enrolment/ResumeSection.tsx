import { StyleSheet } from 'react-native';

import { Banner, ListRow, Panel, RowGroup, SectionLabel } from '../../components';
import { formatRupees, joinDetails, type ResumedBooking } from '../../domain';
import { useAccess, useLibrary } from '../../hooks/useLibrary';
import { formatPeriod, getShiftNames, t } from '../../i18n';
import { SeatField } from './fields/SeatField';
import type { EnrolmentFormState } from './useEnrolmentForm';

interface ResumeSectionProps {
  state: EnrolmentFormState;
  bookings: readonly ResumedBooking[];
  restoredDuePaise: number;
}

export function ResumeSection({ state, bookings, restoredDuePaise }: ResumeSectionProps) {
  const { view, today } = useLibrary();
  const hasFeeAccess = useAccess('fees');
  return (
    <>
      <SectionLabel trailing={t('enrolment:rejoin.noNewInvoice')}>
        {t('enrolment:membership.title')}
      </SectionLabel>
      <Panel style={styles.panel}>
        <RowGroup>
          {bookings.map(({ fields, seatLabel, planName }) => (
            <ListRow
              key={fields.startDate}
              title={formatPeriod(fields, today)}
              subtitle={joinDetails([seatLabel, getShiftNames(view, fields.shiftIds), planName])}
            />
          ))}
        </RowGroup>
      </Panel>
      <SeatField form={state.form} draft={state.membership} />
      {!hasFeeAccess && <Banner message={t('enrolment:rejoin.anyWaiverReturns')} />}
      {hasFeeAccess && restoredDuePaise > 0 && (
        <Banner
          tone="warning"
          message={t('enrolment:rejoin.waiverReturns', { amount: formatRupees(restoredDuePaise) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: 0 } });
