import { useState } from 'react';

import { getStudentSummary, type StudentSummary } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';

/** The student as they were when the form opened. A later change must not replace a filled form. */
export function useOpeningSummary(studentId: string): StudentSummary | undefined {
  const { view, today } = useLibrary();
  const [summary] = useState(() => getStudentSummary(view, today, studentId));
  return summary;
}
