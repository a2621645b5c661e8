import { writeCacheFile } from '../../../../test/support/writeCacheFile';
import { removeStaleFiles } from './temporaryFiles';

test.each([
  ['shared', false],
  ['Print', false],
  ['DocumentPicker', false],
  ['ImageManipulator', false],
  ['ImagePicker', true],
])('after start-up, a file in %s exists: %s', (directoryName, expectedExists) => {
  const file = writeCacheFile(directoryName);

  removeStaleFiles();

  expect(file.exists).toBe(expectedExists);
});
