import { writeCacheFile } from '../../../test/support/writeCacheFile';
import { removeLeftoverFiles } from './temporaryFiles';

test.each([
  ['shared', false],
  ['Print', false],
  ['DocumentPicker', false],
  ['ImageManipulator', false],
  ['ImagePicker', true],
])('after start-up, a file in %s exists: %s', (directoryName, expectedExists) => {
  const file = writeCacheFile(directoryName);

  removeLeftoverFiles();

  expect(file.exists).toBe(expectedExists);
});
