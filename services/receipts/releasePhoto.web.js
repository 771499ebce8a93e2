export function releasePhoto(uri) {
  URL.revokeObjectURL(uri);
}
