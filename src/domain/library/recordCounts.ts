import { listActivePlans } from '../plans';
import type { LibraryView } from '../view';

/** What deleting the library would remove. */
export function countLibraryRecords(view: LibraryView) {
  return {
    studentCount: view.listRecords('students').length,
    invoiceCount: view.listRecords('invoices').length,
    expenseCount: view.listRecords('expenses').length,
  };
}

export function countCatalogueRecords(view: LibraryView) {
  return {
    planCount: listActivePlans(view).length,
    templateCount: view.listRecords('templates').length,
  };
}
