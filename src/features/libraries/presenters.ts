import type { LIBRARY_MUTATIONS } from '../../domain';
import { t } from '../../i18n';
import { getLanguageName } from '../settings/languageOptions';
import type { Presenters } from '../syncStatus/presenterTypes';

const LIBRARY_PRESENTERS: Presenters<typeof LIBRARY_MUTATIONS> = {
  editLibrary: {
    icon: 'setup',
    describeEntry: ({ changes: { studentLanguage, ...changes } }) => ({
      title: t('libraryMutations:editLibrary.entry'),
      details: [
        ...Object.values(changes).map(String),
        ...(studentLanguage ? [getLanguageName(studentLanguage)] : []),
      ],
    }),
    getActivityTitle: () => t('libraryMutations:editLibrary.activity'),
    findCorrection: () => ({ label: t('libraryMutations:openProfile'), href: '/library-profile' }),
  },
  setFirstReceiptNo: {
    icon: 'setup',
    describeEntry: ({ receiptNo }) => ({
      title: t('libraryMutations:setFirstReceiptNo.entry', { receiptNo }),
    }),
    getActivityTitle: () => t('libraryMutations:setFirstReceiptNo.activity'),
    findCorrection: () => null,
  },
};

export const LIBRARY_PRESENTATION = { presenters: LIBRARY_PRESENTERS, exportSheets: [] };
