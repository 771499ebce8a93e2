import { Asset } from 'expo-asset';
import { readAssetText } from './readAssetText';

/** Resolves to the parsed `assets/geo/NAME.geodata`, or to null if this build does not contain it. */
export async function readGeoAsset(name) {
  // A context lists the files present at build time, so the git-ignored `imported/` may be absent.
  const assetContext = require.context('../../assets/geo', true, /\.geodata$/);
  const key = `./${name}.geodata`;
  if (!assetContext.keys().includes(key)) return null;
  return JSON.parse(await readAssetText(Asset.fromModule(assetContext(key))));
}
