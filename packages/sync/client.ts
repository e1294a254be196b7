import { credentialsSchema, signInReplySchema } from "@jotwren/domain/signIn";
import type { AxiosResponse } from "axios";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { createHttp, readReply } from "./api/http";
import type { Account, Client } from "./clientTypes";
import type { SyncPorts } from "./ports";
import { asProblem, Problem, parseInput } from "./problem";
import { openSession, type Session } from "./session";
import { type JsonStorage, openJsonStorage } from "./storage";
import { storedSignIn } from "./storedSignIn";

export function createClient(ports: SyncPorts): Client {
  const account = createStore<Account>(() => ({ status: "starting" }));
  const stored = storedSignIn(ports);
  const inTurn = pLimit(1);

  let running = new AbortController();
  let storageInUse: JsonStorage | null = null;
  let session: Session | null = null;

  async function openAccount(signal: AbortSignal): Promise<Account> {
    const signIn = await stored.read();
    if (signIn.status === "signedOut") return signIn;

    storageInUse = openJsonStorage(ports.storage, signal);
    session = await openSession({
      ...signIn,
      ports,
      storage: storageInUse,
      signal,
      onExpired: forgetTokens,
    });
    return { status: "signedIn", logbook: session.logbook };
  }

  /** Ends the running session, changes the stored sign-in, and shows what is then stored. */
  function reopenAfter(change?: () => Promise<void>): Promise<void> {
    running.abort();
    running = new AbortController();
    const { signal } = running;

    return inTurn(async () => {
      let next: Account = { status: "unreadable" };
      session = null;
      try {
        await storageInUse?.settled();
        await change?.();
        next = await openAccount(signal);
      } finally {
        if (!signal.aborted) account.setState(next, true);
      }
    });
  }

  async function forgetTokens(): Promise<void> {
    await reopenAfter(stored.expire).catch(asProblem);
  }

  function post(path: string, body: object): Promise<AxiosResponse<unknown>> {
    return createHttp(ports.server, running.signal).post(path, body);
  }

  function requireSession(): Session {
    if (session) return session;
    throw new Problem("unauthorized", "Sign in again to do that.");
  }

  return {
    account,

    async start() {
      await reopenAfter().catch(asProblem);
    },

    forgetTokens,

    stop: () => running.abort(),

    async signIn(credentials) {
      const response = await post(
        "/auth/login",
        parseInput(credentialsSchema, credentials),
      );
      const reply = readReply(response, signInReplySchema);
      await reopenAfter(() => stored.begin(reply));
    },

    async signOut() {
      const { user } = requireSession().logbook.store.getState();
      const refreshToken = requireSession().refreshToken();
      await reopenAfter(() => stored.erase(user.id));
      // Not awaited: signing out works offline, and the token then lapses unused.
      post("/auth/logout", { refreshToken }).catch(asProblem);
    },

    changePassword: async (change) => requireSession().changePassword(change),

    requestDeletion: async () => requireSession().requestDeletion(),
  };
}
