import type { Credentials, PasswordChange } from "@jotwren/domain/signIn";
import type { StoreApi } from "zustand/vanilla";

import type { Logbook } from "./logbookTypes";

export type Account =
  | { status: "starting" }
  /** Storage or the keychain could not be read. That never means signed out: `start` again. */
  | { status: "unreadable" }
  /** `expired` is set when the server ended the sign-in. That user's queue is kept. */
  | { status: "signedOut"; expired: { email: string; unsent: number } | null }
  | { status: "signedIn"; logbook: Logbook };

/** The phone's side of Jotwren, without the screens. A call that fails rejects with a `Problem`. */
export type Client = {
  account: StoreApi<Account>;
  /** Opens the stored sign-in, if there is one, without waiting for the network. */
  start(): Promise<void>;
  /** The way out when the keychain stays unreadable. It leads to Sign-in, and keeps the queue. */
  forgetTokens(): Promise<void>;
  /** Ends timers and listeners, and ignores replies that are still to come. */
  stop(): void;
  signIn(credentials: Credentials): Promise<void>;
  /** Works offline. Clears this user's cache and queue, and no one else's. */
  signOut(): Promise<void>;
  changePassword(change: PasswordChange): Promise<void>;
  requestDeletion(): Promise<void>;
};
