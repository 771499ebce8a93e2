import configPlugins from 'expo/config-plugins.js';
import { CLEARTEXT_HOSTS } from '@sobrou/domain/nfce/portals';
import { withApplicationResource } from './withApplicationResource.js';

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

function addTransportSecurityExceptions(config) {
  const transportSecurity = (config.modResults.NSAppTransportSecurity ??= {});
  const exceptionDomains = (transportSecurity.NSExceptionDomains ??= {});
  for (const host of CLEARTEXT_HOSTS) exceptionDomains[host] = { NSExceptionAllowsInsecureHTTPLoads: true };
  return config;
}

/** Expo config plugin that allows cleartext HTTP to the portals in `CLEARTEXT_HOSTS` and to no other host. */
export default function withPortalCleartext(config) {
  const androidConfig = withApplicationResource(config, {
    attributeName: 'android:networkSecurityConfig',
    rootTag: 'network-security-config',
    linesBySourceSet: RULES_BY_SOURCE_SET,
  });
  return configPlugins.withInfoPlist(androidConfig, addTransportSecurityExceptions);
}
