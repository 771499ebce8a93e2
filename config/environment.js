function requireVariables(variables) {
  const missingNames = Object.keys(variables).filter((name) => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See docs/deployment.md.`);
  }
  return variables;
}

/** Returns the Firebase options of this build. Expo inlines each variable at bundle time. */
export function getFirebaseOptions() {
  const variables = requireVariables({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  return {
    apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
    appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    authDomain: variables.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  };
}

/** Returns the OAuth client ids of Google sign-in on a phone. */
export function getGoogleClientIds() {
  const variables = requireVariables({
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  });
  return {
    iosClientId: variables.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    webClientId: variables.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  };
}
