// Adds to app.json the settings that are computed or come from the environment.
const { getFirebaseOptions, getGoogleClientIds } = require('./config/environment.js');
const { PRIVACY_MANIFEST } = require('./config/privacyManifest.js');

function createGooglePlugin() {
  const iosUrlScheme = getGoogleClientIds().iosClientId.split('.').reverse().join('.');
  return ['@react-native-google-signin/google-signin', { iosUrlScheme }];
}

module.exports = ({ config }) => {
  // A missing variable must fail a store build, not the installed app.
  if (process.env.EAS_BUILD) getFirebaseOptions();
  const hasGoogleSignIn = process.env.EAS_BUILD || process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  return {
    ...config,
    ios: {
      ...config.ios,
      infoPlist: { ...config.ios.infoPlist, ...config.locales['pt-BR'].ios },
      privacyManifests: PRIVACY_MANIFEST,
    },
    plugins: hasGoogleSignIn ? [...config.plugins, createGooglePlugin()] : config.plugins,
  };
};
