import { useState } from 'react';

import {
  BottomSheet,
  RowGroup,
  SearchField,
  SheetContent,
  StudentListRow,
  Text,
} from '../../components';
import { formatMobile, formatRupees, joinDetails } from '../../domain';
import { searchPayers } from '../../domain/rejectedPayments';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';

const VISIBLE_PAYER_COUNT = 8;

interface PayerSheetProps {
  isOpen: boolean;
  initialSearchText?: string;
  onSelect: (studentId: string) => void;
  onClose: () => void;
}

/** Picks the student for money whose own student was never saved. */
export function PayerSheet({ isOpen, onClose, onSelect, initialSearchText }: PayerSheetProps) {
  function selectPayer(studentId: string) {
    onClose();
    onSelect(studentId);
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <PayerList initialSearchText={initialSearchText} onSelect={selectPayer} />
    </BottomSheet>
  );
}

function PayerList({
  initialSearchText = '',
  onSelect,
}: Pick<PayerSheetProps, 'initialSearchText' | 'onSelect'>) {
  const [searchText, setSearchText] = useState(initialSearchText);
  const payers = useLibraryQuery(searchPayers, searchText);
  const hiddenCount = payers.length - VISIBLE_PAYER_COUNT;

  return (
    <SheetContent
      title={t('rejectedPayments:payer.title')}
      subtitle={t('rejectedPayments:payer.subtitle')}
    >
      <SearchField
        variant="surface"
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('rejectedPayments:payer.search')}
      />
      <RowGroup>
        {payers.slice(0, VISIBLE_PAYER_COUNT).map(({ student, seatLabel, duePaise }) => (
          <StudentListRow
            key={student.id}
            student={student}
            subtitle={joinDetails([seatLabel, formatMobile(student.mobile)])}
            trailing={formatRupees(duePaise)}
            onPress={() => onSelect(student.id)}
          />
        ))}
      </RowGroup>
      {payers.length === 0 && <Text tone="secondary">{t('rejectedPayments:payer.none')}</Text>}
      {hiddenCount > 0 && (
        <Text variant="secondary">{t('rejectedPayments:payer.more', { count: hiddenCount })}</Text>
      )}
    </SheetContent>
  );
}
