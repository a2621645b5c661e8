import { useEffect } from 'react';

import { getNameKeys, listStudents } from '../../domain';
import { mapInBatches } from '../../eventLoop/mapInBatches';
import { useLibraryQuery } from '../../hooks/useLibrary';

/** Computes every student's search keys in the background, so that the first keystroke need not. */
export function NameKeyPreloader() {
  const students = useLibraryQuery(listStudents);

  useEffect(() => {
    const controller = new AbortController();
    void mapInBatches(students, getNameKeys, { signal: controller.signal });
    return () => controller.abort();
  }, [students]);

  return null;
}
