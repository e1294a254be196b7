import type { Tokens } from "@jotwren/domain/signIn";
import { type AxiosAdapter, AxiosError } from "axios";

import type { SyncPorts, TokenVault } from "../ports";
import { nextId } from "./fakeIds";
import { createFakeStorage } from "./fakeStorage";

function createFakeKeychain() {
  const keychain: { tokens: Tokens | null; locked: boolean } = {
    tokens: null,
    locked: false,
  };
  function unlocked() {
    if (keychain.locked) throw new Error("The keychain is locked.");
    return keychain;
  }
  const vault: TokenVault = {
    read: async () => unlocked().tokens,
    async write(tokens) {
      unlocked().tokens = tokens;
    },
    async clear() {
      unlocked().tokens = null;
    },
  };
  return { keychain, vault };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** One phone's hardware. It outlives the clients that run on it, as a phone outlives a launch. */
export function createFakeDevice(
  network: { adapter: AxiosAdapter },
  trueTime = () => new Date(),
) {
  const storage = createFakeStorage();
  const { keychain, vault } = createFakeKeychain();
  const connectionListeners = new Set<(online: boolean) => void>();
  const foregroundListeners = new Set<() => void>();
  let online = true;
  let clockErrorMs = 0;

  function setOnline(value: boolean) {
    online = value;
    for (const listener of connectionListeners) listener(online);
  }

  const ports: SyncPorts = {
    server: {
      async adapter(config) {
        if (!online)
          throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
        return network.adapter(config);
      },
    },
    storage: storage.port,
    tokens: vault,
    watchConnection(listener) {
      connectionListeners.add(listener);
      listener(online);
      return () => connectionListeners.delete(listener);
    },
    watchForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    now: () => new Date(trueTime().getTime() + clockErrorMs),
    newId: nextId,
  };

  return {
    ports,
    storage,
    keychain,
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    comeToForeground() {
      for (const listener of foregroundListeners) listener();
    },
    /** Sets the phone's clock this far ahead of the true time, or behind it if negative. */
    setClockError(ms: number) {
      clockErrorMs = ms;
    },
  };
}
