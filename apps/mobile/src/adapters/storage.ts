import type { KeyValueStorage } from "@jotwren/sync/ports";
import AsyncStorage from "@react-native-async-storage/async-storage";

// iOS keeps all shorter values in one file that it rewrites whole, and a kill can lose a value
// that is moving into that file. Our values are JSON, so trailing spaces are never their own.
const OWN_FILE_LENGTH = 1025;

export const storage: KeyValueStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  async read(key) {
    const padded = await AsyncStorage.getItem(key);
    return padded?.trimEnd() ?? null;
  },
  write: (key, value) =>
    AsyncStorage.setItem(key, value.padEnd(OWN_FILE_LENGTH)),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
