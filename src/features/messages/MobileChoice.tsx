import { ChipGroup } from '../../components';
import { formatMobile, type Student } from '../../domain';
import { t } from '../../i18n';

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
      label={t('messages:number')}
      value={value}
      onChange={onChange}
      options={[
        { value: 'mobile', label: formatMobile(student.mobile) },
        {
          value: 'altMobile',
          label: t('messages:altNumber', { mobile: formatMobile(student.altMobile) }),
        },
      ]}
    />
  );
}
