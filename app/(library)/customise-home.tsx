export { CustomiseHomeScreen as default } from '../../src/features/home/CustomiseHomeScreen';
