import { createGoogleTokenAuth } from './googleTokenAuth.js';
import { requestGoogleIdToken } from './requestGoogleIdToken.js';

export const googleAuth = createGoogleTokenAuth(requestGoogleIdToken);
