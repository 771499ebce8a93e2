import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { CLEARTEXT_HOSTS } from '@sobrou/domain/nfce/portals';

const { AndroidConfig, withAndroidManifest, withDangerousMod, withInfoPlist } = configPlugins;

const RESOURCE_NAME = 'network_security_config';
// A network security config overrides the manifest flag that lets a debug build load its bundle from Metro.
const DEBUG_RULES = ['<base-config cleartextTrafficPermitted="true" />'];
const RULES_BY_SOURCE_SET = {
  main: [
    '<base-config cleartextTrafficPermitted="false" />',
    '<domain-config cleartextTrafficPermitted="true">',
    ...CLEARTEXT_HOSTS.map((host) => `  <domain includeSubdomains="false">${host}</domain>`),
    '</domain-config>',
  ],
  debug: DEBUG_RULES,
  debugOptimized: DEBUG_RULES,
};

async function writeNetworkSecurityConfigs(config) {
  for (const [sourceSet, rules] of Object.entries(RULES_BY_SOURCE_SET)) {
    const directory = path.join(config.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
    const lines = [
      '<?xml version="1.0" encoding="utf-8"?>',
      '<network-security-config>',
      ...rules.map((rule) => `  ${rule}`),
      '</network-security-config>\n',
    ];
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), lines.join('\n'));
  }
  return config;
}

function referenceNetworkSecurityConfig(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

function addTransportSecurityExceptions(config) {
  const transportSecurity = (config.modResults.NSAppTransportSecurity ??= {});
  const exceptionDomains = (transportSecurity.NSExceptionDomains ??= {});
  for (const host of CLEARTEXT_HOSTS) exceptionDomains[host] = { NSExceptionAllowsInsecureHTTPLoads: true };
  return config;
}

/** Expo config plugin that allows cleartext HTTP to the portals in `CLEARTEXT_HOSTS` and to no other host. */
export default function withPortalCleartext(config) {
  const configWithResources = withDangerousMod(config, ['android', writeNetworkSecurityConfigs]);
  const configWithManifest = withAndroidManifest(configWithResources, referenceNetworkSecurityConfig);
  return withInfoPlist(configWithManifest, addTransportSecurityExceptions);
}
