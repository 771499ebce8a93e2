import { registerRootComponent } from 'expo';
import { createApp } from './App.js';
import { getFirebaseOptions } from './config/environment.js';
import { createDeviceServices } from './services/createDeviceServices.js';

const firebaseOptions = getFirebaseOptions();

registerRootComponent(
  createApp({
    ...createDeviceServices(),
    createBackend: async () =>
      (await import('./services/firebase/createBackend.js')).createBackend(firebaseOptions),
  }),
);
