import { registerRootComponent } from 'expo';
import { createApp } from './App.js';
import { getFirebaseOptions } from './config/environment.js';
import { unavailableBilling } from './services/billing/unavailableBilling.js';
import { createDeviceServices } from './services/createDeviceServices.js';

const firebaseOptions = getFirebaseOptions();

registerRootComponent(
  createApp({
    ...createDeviceServices(),
    billing: unavailableBilling,
    getPortalView: () => require('./components/receipts/PortalWebView.js').PortalWebView,
    createBackend: async () =>
      (await import('./services/firebase/createBackend.js')).createBackend(firebaseOptions),
  }),
);
