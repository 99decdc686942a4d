import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

const service = 'pakka.sign-in';
const HAS_RUN = 'pakka/has-run';

export const tokenVault = {
  read: async () => {
    // iOS keeps keychain entries after an uninstall, and a new install must not inherit a sign-in.
    if (!(await AsyncStorage.getItem(HAS_RUN))) {
      await tokenVault.clear();
      await AsyncStorage.setItem(HAS_RUN, 'yes');
    }
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? JSON.parse(entry.password) : null;
  },

  write: (signIn) =>
    Keychain.setGenericPassword('pakka', JSON.stringify(signIn), {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),

  clear: () => Keychain.resetGenericPassword({ service }),
};
