// Adds to app.json the settings that come from the environment.
const { getFirebaseOptions, getGoogleClientIds } = require('./config/environment.js');

module.exports = ({ config }) => {
  // A missing variable must fail a store build, not the installed app.
  if (process.env.EAS_BUILD) getFirebaseOptions();
  else if (!process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID) return config;

  const iosUrlScheme = getGoogleClientIds().iosClientId.split('.').reverse().join('.');
  const googlePlugin = ['@react-native-google-signin/google-signin', { iosUrlScheme }];
  return { ...config, plugins: [...config.plugins, googlePlugin] };
};
