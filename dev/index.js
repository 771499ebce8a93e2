import { registerRootComponent } from 'expo';
import { createApp } from '../App.js';
import { createDeviceServices } from '../services/createDeviceServices.js';

registerRootComponent(
  createApp({
    ...createDeviceServices(),
    createBackend: async () => (await import('./emulatorBackend.js')).createEmulatorBackend(),
  }),
);
