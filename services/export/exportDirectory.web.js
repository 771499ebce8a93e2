/** A browser downloads an export and keeps no copy for the app. */
export function deleteExportedFiles() {}
