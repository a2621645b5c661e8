import {
  BottomSheet,
  Divider,
  OptionList,
  SheetContent,
  SwitchRow,
  type Option,
} from '../../components';
import type { StudentSort } from '../../domain';

export const SORT_LABELS: Record<StudentSort, string> = {
  endDate: 'End date',
  name: 'Name',
  seat: 'Seat',
  due: 'Due',
};

const SORT_OPTIONS: Option<StudentSort>[] = [
  { value: 'endDate', label: SORT_LABELS.endDate, description: 'Nearest to today first' },
  { value: 'name', label: SORT_LABELS.name, description: 'A to Z' },
  { value: 'seat', label: SORT_LABELS.seat, description: 'In the order of the seat map' },
  { value: 'due', label: SORT_LABELS.due, description: 'Largest first' },
];

interface StudentSortSheetProps {
  isOpen: boolean;
  onClose: () => void;
  canSeeDues: boolean;
  sort: StudentSort;
  onSortChange: (sort: StudentSort) => void;
  hasDuesOnly: boolean;
  onHasDuesOnlyChange: (hasDuesOnly: boolean) => void;
}

export function StudentSortSheet({
  isOpen,
  onClose,
  canSeeDues,
  sort,
  onSortChange,
  hasDuesOnly,
  onHasDuesOnlyChange,
}: StudentSortSheetProps) {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title="Sort by">
        <OptionList
          label="Sort by"
          options={SORT_OPTIONS.filter(({ value }) => canSeeDues || value !== 'due')}
          value={sort}
          onChange={(selectedSort) => {
            onClose();
            onSortChange(selectedSort);
          }}
        />
        {canSeeDues && (
          <>
            <Divider />
            <SwitchRow
              label="Only students with dues"
              value={hasDuesOnly}
              onChange={onHasDuesOnlyChange}
            />
          </>
        )}
      </SheetContent>
    </BottomSheet>
  );
}
