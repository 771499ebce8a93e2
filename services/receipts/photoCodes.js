import { scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Opens the system's photo picker. Resolves to the texts of the photo's QR codes, or null when cancelled. */
export async function pickPhotoCodes() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  if (canceled) return null;
  const codes = await scanFromURLAsync(assets[0].uri, ['qr']);
  return codes.map(({ data }) => data);
}
