import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Chip, ChipRow, FilterChip, SectionLabel } from '../../../components';
import {
  FULL_DAY_FACET_VALUE,
  listFacetOptions,
  STUDENT_FACETS,
  type FacetOption,
  type FacetValues,
  type StudentFacet,
} from '../../../domain';
import { useLibraryQuery } from '../../../hooks/useLibrary';
import { t } from '../../../i18n';

interface FacetChoicesProps {
  facets: FacetValues;
  onChange: (facets: FacetValues) => void;
}

function getOptionLabel({ value, name }: FacetOption): string {
  return value === FULL_DAY_FACET_VALUE ? t('common:fullDay') : name;
}

/** One chip for each facet that the library uses. It renders nothing when there is none. */
export function FacetChoices({ facets, onChange }: FacetChoicesProps) {
  const optionsByFacet = useLibraryQuery(listFacetOptions);
  const usedFacets = STUDENT_FACETS.filter((facet) => optionsByFacet[facet].length > 0);
  if (usedFacets.length === 0) return null;
  return (
    <View>
      <SectionLabel>{t('studentDetails:facet.title')}</SectionLabel>
      <ChipRow>
        {usedFacets.map((facet) => (
          <FilterChip
            key={facet}
            label={t(`studentDetails:facet.${facet}`)}
            options={[
              { value: '', label: t(`studentDetails:facet.${facet}.all`) },
              ...optionsByFacet[facet].map((option) => ({
                value: option.value,
                label: getOptionLabel(option),
              })),
            ]}
            value={facets[facet] ?? ''}
            onChange={(value) => onChange({ ...facets, [facet]: value || undefined })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** One chip for each chosen value, which removes it on a tap. */
export function ChosenFacetChips({ facets, onChange }: FacetChoicesProps) {
  const optionsByFacet = useLibraryQuery(listFacetOptions);

  function renderChip(facet: StudentFacet) {
    const option = optionsByFacet[facet].find(({ value }) => value === facets[facet]);
    const label = option ? getOptionLabel(option) : t(`studentDetails:facet.${facet}`);
    return (
      <Chip
        key={facet}
        isSelected
        label={label}
        aria-label={t('students:list.removeChip', { label })}
        trailingIcon={X}
        onPress={() => onChange({ ...facets, [facet]: undefined })}
      />
    );
  }

  return STUDENT_FACETS.filter((facet) => facets[facet]).map(renderChip);
}
