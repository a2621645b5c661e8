import { setEmulatorEnvironment } from '../../dev/localServers';

setEmulatorEnvironment();
