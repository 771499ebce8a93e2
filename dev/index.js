import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createApp } from '../App.js';
import { createDeviceServices } from '../services/createDeviceServices.js';
import { DevPanel } from './DevPanel.js';
import { createFakeBilling } from './fakeBilling.js';

const { billing, controls } = createFakeBilling({ storage: AsyncStorage, createId: randomUUID });

registerRootComponent(
  createApp({
    ...createDeviceServices(),
    billing,
    extraSettings: <DevPanel billingControls={controls} />,
    getPortalView: () => require('./portalView.js').PortalView,
    createBackend: async () => (await import('./emulatorBackend.js')).createEmulatorBackend(),
  }),
);
