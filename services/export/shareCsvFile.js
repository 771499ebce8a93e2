import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getExportDirectory } from './exportDirectory';

/** Opens the share sheet. The file stays until sign-out, because the receiving app may read it later. */
export async function shareCsvFile(fileName, text) {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
