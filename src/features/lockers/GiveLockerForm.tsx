import { useState } from 'react';

import { Button, ChipGroup, EmptyState, SheetContent, SwitchRow, Text } from '../../components';
import { formatRupees, sumAmounts, type Student } from '../../domain';
import { getLockerList, getLockerRents, type Locker } from '../../domain/lockers';
import { useAccess, useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { useLockerActions } from './useLockerActions';

/** The Lockers screen gives out any other. */
const MAX_OFFERED_COUNT = 60;

interface GiveLockerFormProps {
  student: Student;
  /** Without it, the user picks a free one. */
  chosenLocker?: Locker;
  onSaved: () => void;
}

export function GiveLockerForm({ student, chosenLocker, onSaved }: GiveLockerFormProps) {
  const { freeLockers } = useLibraryQuery(getLockerList);
  const hasFeeAccess = useAccess('fees');
  const { giveLocker } = useLockerActions();
  const [lockerId, setLockerId] = useState(freeLockers[0]?.id);
  const [isRentCharged, setIsRentCharged] = useState(true);
  const locker = chosenLocker ?? freeLockers.find(({ id }) => id === lockerId);
  const rents = useLibraryQuery(getLockerRents, { studentId: student.id, locker });

  async function handleSave() {
    if (!locker) return;
    onSaved();
    await giveLocker(locker, student, isRentCharged ? rents : []);
  }

  return (
    <SheetContent
      title={t('lockers:give.title')}
      subtitle={student.name}
      footer={
        locker && (
          <Button
            variant="accent"
            label={t('lockers:give.confirm', { label: locker.label })}
            onPress={handleSave}
          />
        )
      }
    >
      {!chosenLocker && freeLockers.length === 0 && (
        <EmptyState
          illustration="lock"
          title={t('lockers:give.noneFree')}
          message={t('lockers:give.noneFreeMessage')}
        />
      )}
      {!chosenLocker && freeLockers.length > 0 && (
        <ChipGroup
          label={t('lockers:locker')}
          options={freeLockers
            .slice(0, MAX_OFFERED_COUNT)
            .map(({ id, label }) => ({ value: id, label }))}
          value={lockerId}
          onChange={setLockerId}
        />
      )}
      {rents.length > 0 && hasFeeAccess && (
        <SwitchRow
          label={t('lockers:give.rent', { amount: formatRupees(sumAmounts(rents)) })}
          description={t('lockers:give.rentHint')}
          value={isRentCharged}
          onChange={setIsRentCharged}
        />
      )}
      {rents.length > 0 && !hasFeeAccess && (
        <Text variant="secondary">{t('lockers:give.rentWithoutFees')}</Text>
      )}
      {locker && locker.pricePaise > 0 && (
        <Text variant="secondary">
          {t('lockers:give.charge', { amount: formatRupees(locker.pricePaise) })}
        </Text>
      )}
    </SheetContent>
  );
}
