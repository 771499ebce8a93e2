import { Share } from 'react-native';

/** Opens the system share sheet. `isCopied` is true when the text went to the clipboard instead. */
export async function shareText({ title, text }) {
  await Share.share({ title, message: text });
  return { isCopied: false };
}
