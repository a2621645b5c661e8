import { useState } from 'react';

import { BottomSheet, StudentListRow } from '../../components';
import { formatMobile, formatRupees, joinDetails } from '../../domain';
import { searchPayers } from '../../domain/rejectedPayments';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { StudentPickerContent } from '../../shared/students/StudentPickerContent';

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

  return (
    <StudentPickerContent
      title={t('rejectedPayments:payer.title')}
      subtitle={t('rejectedPayments:payer.subtitle')}
      search={{
        placeholder: t('rejectedPayments:payer.search'),
        value: searchText,
        onChangeText: setSearchText,
      }}
      summaries={payers}
      renderStudent={({ student, seatLabel, duePaise }) => (
        <StudentListRow
          student={student}
          subtitle={joinDetails([seatLabel, formatMobile(student.mobile)])}
          trailing={formatRupees(duePaise)}
          onPress={() => onSelect(student.id)}
        />
      )}
      emptyText={{
        title: t('rejectedPayments:payer.emptyTitle'),
        message: t('rejectedPayments:payer.emptyMessage'),
      }}
    />
  );
}
