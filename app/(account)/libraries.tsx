export { LibraryPickerScreen as default } from '../../src/features/libraries/LibraryPickerScreen';
