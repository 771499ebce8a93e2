/** Returns the Firebase options of this build. Expo inlines each variable at bundle time. */
export function getFirebaseOptions() {
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  };
  const missingNames = Object.keys(variables).filter((name) => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See docs/deployment.md.`);
  }
  return {
    apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
    appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    authDomain: variables.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  };
}
