import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withDangerousMod } = configPlugins;

/**
 * Writes an XML resource with the root element `rootTag` into each Android source set of `linesBySourceSet`,
 * and references it from `attributeName` of the manifest's application element.
 */
export function withApplicationResource(config, { attributeName, rootTag, linesBySourceSet }) {
  const resourceName = rootTag.replaceAll('-', '_');

  async function writeResources(modConfig) {
    for (const [sourceSet, childLines] of Object.entries(linesBySourceSet)) {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
      const lines = [
        '<?xml version="1.0" encoding="utf-8"?>',
        `<${rootTag}>`,
        ...childLines.map((line) => `  ${line}`),
        `</${rootTag}>\n`,
      ];
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${resourceName}.xml`), lines.join('\n'));
    }
    return modConfig;
  }

  function referenceResource(modConfig) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$[attributeName] = `@xml/${resourceName}`;
    return modConfig;
  }

  return withAndroidManifest(withDangerousMod(config, ['android', writeResources]), referenceResource);
}
