import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createGoogleTokenAuth } from '../services/auth/googleTokenAuth.js';

const STORAGE_KEY = 'fakeGoogleAuth.subject';

/** Each device has one invented Google account. The Auth emulator accepts JSON claims as an ID token. */
export const fakeGoogleAuth = createGoogleTokenAuth(async () => {
  const sub = (await AsyncStorage.getItem(STORAGE_KEY)) ?? randomUUID().slice(0, 8);
  await AsyncStorage.setItem(STORAGE_KEY, sub);
  return JSON.stringify({
    sub,
    name: 'Gabriela Lima',
    email: `google-${sub}@sobrou.test`,
    email_verified: true,
  });
});
