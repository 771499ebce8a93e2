import { scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { releasePhoto } from './releasePhoto';

/** Opens the system's photo picker. Resolves to the texts of the photo's QR codes, or null when cancelled. */
export async function pickPhotoCodes() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  if (canceled) return null;
  const [{ uri }] = assets;
  const codes = await scanFromURLAsync(uri, ['qr']).finally(() => releasePhoto(uri));
  return codes.map(({ data }) => data);
}
