import { useWatch } from 'react-hook-form';

import { UpiQrPanel } from '../../shared/payments/UpiQrPanel';
import type { EnrolmentForm } from './useEnrolmentForm';

interface EnrolmentQrPanelProps {
  form: EnrolmentForm;
  amountPaise: number;
  /** For a form that has no name field. */
  studentName?: string;
}

export function EnrolmentQrPanel({ form, amountPaise, studentName }: EnrolmentQrPanelProps) {
  const typedName = useWatch({ control: form.control, name: 'student.name' });
  return <UpiQrPanel amountPaise={amountPaise} studentName={studentName ?? typedName ?? ''} />;
}
