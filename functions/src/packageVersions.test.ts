import rootLock from '../../package-lock.json';
import functionsPackage from '../package.json';

// Production installs from functions/package.json, which has no lock file of its own.
test.each(Object.entries(functionsPackage.dependencies))(
  'production installs the %s that the tests run',
  (packageName, version) => {
    expect(version).toBe(rootLock.packages[`node_modules/${packageName}`].version);
  },
);
