import { useEffect, useState } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

import { useMember } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { createStoredValue } from '../../session/storedValue';

/** A form as it was when the picker opened. Android can end the app while the picker is in front. */
const suspendedFormSchema = z.object({ href: z.string(), values: z.unknown() });

export type SuspendedForm = z.infer<typeof suspendedFormSchema>;

export interface RecoveredForm extends SuspendedForm {
  /** `null` when the interrupted pick gave no photo. */
  photoPath: string | null;
}

interface PhotoFormsState {
  /** An open form can hold a photo that no record uses yet. */
  openFormCount: number;
  /** Waits here until its route has mounted. */
  recoveredForm: RecoveredForm | null;
}

export const usePhotoForms = create<PhotoFormsState>(() => ({
  openFormCount: 0,
  recoveredForm: null,
}));

export function hasOpenPhotoForm({ openFormCount, recoveredForm }: PhotoFormsState): boolean {
  return openFormCount > 0 || recoveredForm !== null;
}

function addOpenFormCount(delta: 1 | -1): void {
  usePhotoForms.setState(({ openFormCount }) => ({ openFormCount: openFormCount + delta }));
}

export function useSuspendedFormStorage() {
  const services = useServices();
  const { userId, libraryId } = useMember();
  return createStoredValue(services, `photoForm/v1/${userId}/${libraryId}`, suspendedFormSchema);
}

/**
 * Pauses the photo cleanup while the form at `href` is mounted. Returns the form's values from
 * before an interrupted pick, with the picked photo, or `null`.
 */
export function usePhotoForm<Values extends { student?: { photoPath: string | null } }>(
  href: string,
  valuesSchema: z.ZodType<Values>,
): Values | null {
  const [recoveredValues] = useState(() => {
    const { recoveredForm } = usePhotoForms.getState();
    if (recoveredForm?.href !== href) return null;
    const values = valuesSchema.safeParse(recoveredForm.values).data;
    if (!values?.student) return null;
    const photoPath = recoveredForm.photoPath ?? values.student.photoPath;
    return { ...values, student: { ...values.student, photoPath } };
  });

  useEffect(() => {
    addOpenFormCount(1);
    usePhotoForms.setState({ recoveredForm: null });
    return () => addOpenFormCount(-1);
  }, []);

  return recoveredValues;
}
