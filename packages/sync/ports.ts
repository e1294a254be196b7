import type { Tokens } from "@jotwren/domain/signIn";
import type { CreateAxiosDefaults } from "axios";

/** One write is atomic. Two are not: the app can be killed between any two calls. */
export type KeyValueStorage = {
  keys(): Promise<readonly string[]>;
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
};

export type TokenVault = {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
};

export type Unsubscribe = () => void;

/** What syncing needs from the device. */
export type SyncPorts = {
  server: Pick<CreateAxiosDefaults, "baseURL" | "adapter">;
  storage: KeyValueStorage;
  tokens: TokenVault;
  /** Reports the present state soon after it is called, and then each change. */
  watchConnection(listener: (online: boolean) => void): Unsubscribe;
  /** Reports each return of the app to the foreground. */
  watchForeground(listener: () => void): Unsubscribe;
  now(): Date;
  newId(): string;
};
