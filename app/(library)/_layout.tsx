export { LibraryLayout as default } from '../../src/features/shell/LibraryLayout';
