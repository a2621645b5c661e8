import { Directory, File, Paths } from 'expo-file-system';

/** A file where an Expo module leaves its output. */
export function writeCacheFile(
  directoryName: string,
  content: string | Uint8Array = 'bytes',
): File {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, 'output');
  file.write(content);
  return file;
}
