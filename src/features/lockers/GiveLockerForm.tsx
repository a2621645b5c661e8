import { useState } from 'react';

import { Button, ChipGroup, EmptyState, SheetContent, Text } from '../../components';
import { formatRupees, type Student } from '../../domain';
import { getLockerList } from '../../domain/lockers';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { useLockerActions } from './useLockerActions';

/** The Lockers screen gives out any other. */
const MAX_OFFERED_COUNT = 60;

export function GiveLockerForm({ student, onSaved }: { student: Student; onSaved: () => void }) {
  const { freeLockers } = useLibraryQuery(getLockerList);
  const { giveLocker } = useLockerActions();
  const [lockerId, setLockerId] = useState(freeLockers[0]?.id);
  const locker = freeLockers.find(({ id }) => id === lockerId);

  async function handleSave() {
    if (!locker) return;
    onSaved();
    await giveLocker(locker, student);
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
      {freeLockers.length === 0 ? (
        <EmptyState
          illustration="lock"
          title={t('lockers:give.noneFree')}
          message={t('lockers:give.noneFreeMessage')}
        />
      ) : (
        <ChipGroup
          label={t('lockers:locker')}
          options={freeLockers
            .slice(0, MAX_OFFERED_COUNT)
            .map(({ id, label }) => ({ value: id, label }))}
          value={lockerId}
          onChange={setLockerId}
        />
      )}
      {locker && locker.pricePaise > 0 && (
        <Text variant="secondary">
          {t('lockers:give.charge', { amount: formatRupees(locker.pricePaise) })}
        </Text>
      )}
    </SheetContent>
  );
}
