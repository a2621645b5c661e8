import { BottomSheet, Divider, OptionList, SheetContent, SwitchRow } from '../../../components';
import type { FacetValues, StudentSort } from '../../../domain';
import { t } from '../../../i18n';
import { FacetChoices } from './FacetChoices';

const SORTS: readonly StudentSort[] = ['endDate', 'name', 'seat', 'due'];

interface StudentSortSheetProps {
  isOpen: boolean;
  onClose: () => void;
  canSeeDues: boolean;
  sort: StudentSort;
  onSortChange: (sort: StudentSort) => void;
  hasDuesOnly: boolean;
  onHasDuesOnlyChange: (hasDuesOnly: boolean) => void;
  facets: FacetValues;
  onFacetsChange: (facets: FacetValues) => void;
}

export function StudentSortSheet({
  isOpen,
  onClose,
  canSeeDues,
  sort,
  onSortChange,
  hasDuesOnly,
  onHasDuesOnlyChange,
  facets,
  onFacetsChange,
}: StudentSortSheetProps) {
  const options = SORTS.filter((value) => canSeeDues || value !== 'due').map((value) => ({
    value,
    label: t(`students:sort.${value}`),
    description: t(`students:sort.${value}.description`),
  }));
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title={t('students:sort.title')}>
        <OptionList
          label={t('students:sort.title')}
          options={options}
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
              label={t('students:sort.duesOnly')}
              value={hasDuesOnly}
              onChange={onHasDuesOnlyChange}
            />
          </>
        )}
        <FacetChoices
          facets={facets}
          onChange={(chosenFacets) => {
            onClose();
            onFacetsChange(chosenFacets);
          }}
        />
      </SheetContent>
    </BottomSheet>
  );
}
