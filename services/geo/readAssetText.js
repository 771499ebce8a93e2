import { File } from 'expo-file-system';

export async function readAssetText(asset) {
  // In a release build this only copies the embedded asset to a readable path.
  await asset.downloadAsync();
  return new File(asset.localUri).text();
}
