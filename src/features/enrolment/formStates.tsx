import type { ReactNode } from 'react';

import { Banner, Header, NotFoundState, Screen } from '../../components';
import { describeRejection } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import type { RejectedEntry } from '../../sync';

/** Stands in for a form that cannot be opened. */
export function UnavailableForm({ title, children }: { title: string; children: ReactNode }) {
  return <Screen header={<Header title={title} hasBackButton />}>{children}</Screen>;
}

export function StudentNotFound({ title }: { title: string }) {
  return (
    <UnavailableForm title={title}>
      <NotFoundState title="Student not found" />
    </UnavailableForm>
  );
}

export function CorrectionBanner({ correctedEntry }: { correctedEntry?: RejectedEntry }) {
  const { view, today } = useLibrary();
  if (!correctedEntry) return null;
  const reason = describeRejection(correctedEntry.rejection, view, today);
  return <Banner tone="warning" message={`This was not saved. ${reason}`} />;
}
