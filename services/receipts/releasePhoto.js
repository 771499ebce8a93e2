import { File } from 'expo-file-system';

/** Deletes the picker's cached copy of a photo, which can show the buyer's CPF. */
export function releasePhoto(uri) {
  new File(uri).delete();
}
