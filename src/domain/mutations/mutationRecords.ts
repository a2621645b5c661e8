import type { LibraryView } from '../view/LibraryView';
import type { Mutation } from './registry';

export function findEditedPlan(view: LibraryView, mutation: Mutation | undefined) {
  return mutation?.type === 'editPlan' ? view.getRecord('plans', mutation.input.planId) : undefined;
}
