export async function readAssetText(asset) {
  const response = await fetch(asset.uri);
  if (!response.ok) throw new Error(`Request for ${asset.uri} failed with status ${response.status}`);
  return response.text();
}
