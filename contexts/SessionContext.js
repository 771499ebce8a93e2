import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);
export const ProfileContext = createContext(null);

/** Returns `{ account, store, syncEngine, callFunction }` of the signed-in user. */
export function useSession() {
  return useContext(SessionContext);
}

/** Returns the local copy of the Profile, which exists on every signed-in route. */
export function useProfile() {
  return useContext(ProfileContext);
}
