export { CreateLibraryScreen as default } from '../../src/features/libraries/CreateLibraryScreen';
