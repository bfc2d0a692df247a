import { CachesDirectoryPath, mkdir, readDir, unlink } from 'react-native-fs';

// On Android, react-native-share can share files only from the cache directory.
const EXPORTS_DIRECTORY = `${CachesDirectoryPath}/exports`;

// The receiving app can read a file long after the share sheet closes, so recent exports remain.
const MAX_EXPORT_COUNT = 3;

/** Returns the path of a new, empty directory, and deletes exports beyond `MAX_EXPORT_COUNT`. */
export async function createExportDirectory(): Promise<string> {
  await mkdir(EXPORTS_DIRECTORY);
  const entries = await readDir(EXPORTS_DIRECTORY);
  const exportNumber = Math.max(0, ...entries.map(entry => Number(entry.name))) + 1;

  const oldEntries = entries.filter(entry => Number(entry.name) <= exportNumber - MAX_EXPORT_COUNT);
  await Promise.all(oldEntries.map(entry => unlink(entry.path)));

  const directoryPath = `${EXPORTS_DIRECTORY}/${exportNumber}`;
  await mkdir(directoryPath);
  return directoryPath;
}
