import { tokensSchema } from "@jotwren/domain/signIn";
import type { TokenVault } from "@jotwren/sync/ports";
import * as SecureStore from "expo-secure-store";

const KEY = "tokens";

// By default iOS refuses the keychain while the phone is locked, when a send may still be running.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenVault: TokenVault = {
  async read() {
    const stored = await SecureStore.getItemAsync(KEY, OPTIONS);
    return stored === null ? null : tokensSchema.parse(JSON.parse(stored));
  },
  write: (tokens) =>
    SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
