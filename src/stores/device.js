import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const PREFIX = 'pakka/user/';
const stores = [];
let folder = null;

/** The signed-in person's own corner of the device. While nobody is signed in, it is shut. */
export const deviceStorage = {
  getItem: async (name) => folder && AsyncStorage.getItem(folder + name),
  setItem: async (name, value) => folder && AsyncStorage.setItem(folder + name, value),
  removeItem: async (name) => folder && AsyncStorage.removeItem(folder + name),
};

/**
 * A zustand store that survives a restart, under a key of its own. If its shape ever changes,
 * give `options` a higher `version` and a `migrate`.
 */
export const createDeviceStore = (name, initialState, options) => {
  const store = create(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage(() => deviceStorage),
      skipHydration: true,
      ...options,
    }),
  );
  stores.push(store);
  return store;
};

/** Erases everyone's data but the signed-in person's. */
export const eraseOthersData = async () => {
  const isTheirs = (key) => key.startsWith(PREFIX) && !(folder && key.startsWith(folder));
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter(isTheirs));
};

export const openDeviceData = async (userId) => {
  folder = `${PREFIX}${userId}/`;
  await Promise.all([eraseOthersData(), ...stores.map((store) => store.persist.rehydrate())]);
};

export const closeDeviceData = () => {
  folder = null;
  for (const store of stores) store.setState(store.getInitialState(), true);
};
