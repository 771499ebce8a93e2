export async function shareText({ title, text }) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return { isCopied: true };
  }
  await navigator.share({ title, text }).catch((error) => {
    // The browser reports a dismissed share sheet as AbortError.
    if (error.name !== 'AbortError') throw error;
  });
  return { isCopied: false };
}
