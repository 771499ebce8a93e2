import { Directory, Paths } from 'expo-file-system';

export const getExportDirectory = () => new Directory(Paths.cache, 'exports');

export function deleteExportedFiles() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
