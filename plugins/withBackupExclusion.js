import { withApplicationResource } from './withApplicationResource.js';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref'].map(
  (domain) => `  <exclude domain="${domain}" path="." />`,
);

/**
 * Expo config plugin that keeps the database and the refresh token out of Android's device-to-device
 * transfer, which ignores `allowBackup` since Android 12.
 */
export default function withBackupExclusion(config) {
  return withApplicationResource(config, {
    attributeName: 'android:dataExtractionRules',
    rootTag: 'data-extraction-rules',
    linesBySourceSet: {
      main: ['cloud-backup', 'device-transfer'].flatMap((tag) => [`<${tag}>`, ...EXCLUSIONS, `</${tag}>`]),
    },
  });
}
