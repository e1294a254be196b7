import { tokensSchema } from "@jotwren/domain/signIn";
import type { KeyValueStorage, TokenVault } from "@jotwren/sync/ports";

const RECORDS = "storage/";
const TOKENS = "keychain/tokens";

export const storage: KeyValueStorage = {
  keys: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(RECORDS))
      .map((key) => key.slice(RECORDS.length)),
  read: async (key) => localStorage.getItem(RECORDS + key),
  write: async (key, value) => localStorage.setItem(RECORDS + key, value),
  remove: async (keys) => {
    for (const key of keys) localStorage.removeItem(RECORDS + key);
  },
};

export const tokens: TokenVault = {
  read: async () => {
    const stored = localStorage.getItem(TOKENS);
    return stored === null ? null : tokensSchema.parse(JSON.parse(stored));
  },
  write: async (value) => localStorage.setItem(TOKENS, JSON.stringify(value)),
  clear: async () => localStorage.removeItem(TOKENS),
};
