import type {
  ActivityDetails,
  LibraryView,
  Member,
  LocalDate,
  MutationInput,
  MutationType,
  Rejection,
} from '../../domain';
import type { CollectRequest } from '../../hooks/studentSheets';
import type { QueueEntry } from '../../sync';

/** A name and not a component, so that presenters load without React Native. */
export type EntryIconName = 'student' | 'fee' | 'expense' | 'seat' | 'setup';

/** A falsy detail is omitted. */
export type Detail = string | false | 0 | null | undefined;

export interface EntryContext {
  /** The student's name when the entry was saved. */
  name: string;
  /** `null` for a library that is not open. */
  view: LibraryView | null;
  today: LocalDate;
}

/** The log holds ids only, so the names come from the library on this phone. */
export interface ActivityContext {
  name: string;
  otherName: string;
  details: ActivityDetails;
  view: LibraryView;
}

export interface CorrectionContext {
  entry: QueueEntry;
  rejection: Rejection;
  view: LibraryView;
  member: Member;
}

/** Where the user can change a rejected entry and save it again, or remove its cause. */
export type Correction = { label: string } & (
  | { href: string }
  | { collectRequest: CollectRequest }
  | { isSheet: true }
  | { isPayerPicker: true }
);

/** How the Sync and Activity screens show one mutation type. */
export interface MutationPresenter<Input> {
  icon: EntryIconName;
  /** `details` lists what the user typed, so that it can be entered again. */
  describeEntry(input: Input, context: EntryContext): { title: string; details?: Detail[] };
  getActivityTitle(context: ActivityContext): string;
  /** Replaces the default wording of the logged amounts. */
  listActivityDetails?(context: ActivityContext): Detail[];
  findCorrection(input: Input, context: CorrectionContext): Correction | null;
}

/** One presenter for each key of an area's mutation table. */
export type Presenters<Mutations> = {
  [Type in keyof Mutations & MutationType]: MutationPresenter<MutationInput<Type>>;
};
