import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createConnectivity } from './connectivity.js';
import { acquireDatabaseLock } from './databaseLock';
import { openLocalStore } from './database/localStore.js';
import { createDeviceSettings } from './deviceSettings.js';

const getDatabaseName = (uid) => `sobrou-${uid}.db`;

/** Returns the services that the device provides. An entry point adds those that reach other systems. */
export function createDeviceServices() {
  const getNowMs = () => Date.now();
  return {
    getNowMs,
    connectivity: createConnectivity(),
    deviceSettings: createDeviceSettings(AsyncStorage),
    deviceLanguage: getLocales()[0].languageCode === 'en' ? 'en' : 'pt-BR',
    async openStore(uid) {
      await acquireDatabaseLock();
      const database = await openDatabaseAsync(getDatabaseName(uid));
      return openLocalStore({ database, generateId: randomUUID, getNowMs });
    },
    async deleteStore(uid) {
      await acquireDatabaseLock();
      await deleteDatabaseAsync(getDatabaseName(uid));
    },
    // Required on use, which keeps the file library off the start-up path.
    deleteExportedFiles: () => require('./export/exportDirectory').deleteExportedFiles(),
  };
}
