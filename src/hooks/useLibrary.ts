import { createContext, useContext } from 'react';

import {
  hasAccess,
  type AccessRequirement,
  type Library,
  type LibraryView,
  type LocalDate,
  type Member,
} from '../domain';
import { useRetainedValue } from './useRetainedValue';
import { useAccountState } from './useSession';
import { useToday } from './useToday';

/** `null` until the open library's desk is ready. */
export const LibraryViewContext = createContext<LibraryView | null>(null);

/** The user's member record in the open library. It is known before the library has loaded. */
export function useMember(): Member {
  const member = useAccountState(
    ({ members, libraryId }) =>
      members?.find((candidate) => candidate.libraryId === libraryId) ?? null,
  );
  return useRetainedValue(member, 'member');
}

export function useAccess(requirement: AccessRequirement): boolean {
  return hasAccess(useMember(), requirement);
}

/**
 * The records that a screen reads. `desk` is the set-up, every student's name, the open ledgers and
 * this month's entries. A student or an invoice waits for the archive only when it is there.
 */
export type DataScope = 'desk' | 'archive' | { studentId: string } | { invoiceId: string };

function hasScopeLoaded(view: LibraryView, scope: DataScope): boolean {
  if (scope === 'desk' || view.isArchiveLoaded) return true;
  if (scope === 'archive') return false;
  if ('studentId' in scope) return view.isLedgerLoaded(scope.studentId);
  return view.getRecord('invoices', scope.invoiceId) !== undefined;
}

export function useIsLoaded(scope: DataScope): boolean {
  const view = useContext(LibraryViewContext);
  return view !== null && hasScopeLoaded(view, scope);
}

export interface LibrarySnapshot {
  view: LibraryView;
  library: Library;
  today: LocalDate;
}

/** The open library, for components inside a `LibraryGate`. It re-renders on every change. */
export function useLibrary(): LibrarySnapshot {
  const view = useRetainedValue(useContext(LibraryViewContext), 'view');
  const today = useToday();
  return { view, library: view.library, today };
}

/** Runs a domain query when the library, the date or the identity of `parameter` changes. */
export function useLibraryQuery<Result>(
  query: (view: LibraryView, today: LocalDate) => Result,
): Result;
export function useLibraryQuery<Result, Parameter>(
  query: (view: LibraryView, today: LocalDate, parameter: Parameter) => Result,
  parameter: Parameter,
): Result;
export function useLibraryQuery<Result>(
  query: (view: LibraryView, today: LocalDate, parameter: unknown) => Result,
  parameter?: unknown,
): Result {
  const { view, today } = useLibrary();
  return query(view, today, parameter);
}
