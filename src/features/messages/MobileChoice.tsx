import { ChipGroup } from '../../components';
import { formatMobile, type Student } from '../../domain';

export type MobileField = 'mobile' | 'altMobile';

interface MobileChoiceProps {
  student: Student;
  value: MobileField;
  onChange: (value: MobileField) => void;
}

/** Renders nothing for a student with one number. */
export function MobileChoice({ student, value, onChange }: MobileChoiceProps) {
  if (student.altMobile === '') return null;
  return (
    <ChipGroup
      label="Number"
      value={value}
      onChange={onChange}
      options={[
        { value: 'mobile', label: formatMobile(student.mobile) },
        { value: 'altMobile', label: `Alternate ${formatMobile(student.altMobile)}` },
      ]}
    />
  );
}
