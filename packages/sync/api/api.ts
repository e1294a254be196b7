import { type Tokens, tokensSchema } from "@jotwren/domain/signIn";
import type { AxiosRequestConfig, AxiosResponse } from "axios";
import type { ZodType } from "zod";

import type { Clock } from "../clock";
import type { SyncPorts } from "../ports";
import { asProblem } from "../problem";
import { createHttp, isOutage, readReply } from "./http";

const refreshReplySchema = tokensSchema.pick({ accessToken: true });

/** The server, as one signed-in user. A request that fails rejects with a `Problem`. */
export type Api = {
  request<Body>(
    config: AxiosRequestConfig,
    schema: ZodType<Body>,
  ): Promise<Body>;
  refreshToken(): string;
  setTokens(tokens: Tokens): Promise<void>;
};

type ApiOptions = {
  ports: Pick<SyncPorts, "server" | "tokens" | "now">;
  tokens: Tokens;
  clock: Clock;
  signal: AbortSignal;
  /** Told after each request whether the server was there to deal with it. */
  onContact(reached: boolean): void;
  onExpired(): void;
};

function isUnauthorized(error: unknown): boolean {
  return asProblem(error).code === "unauthorized";
}

export function createApi(options: ApiOptions): Api {
  const { ports, clock, signal, onContact, onExpired } = options;
  let { tokens } = options;
  let refreshing: Promise<void> | null = null;

  const http = createHttp(ports.server, signal);
  http.interceptors.request.use((config) => {
    config.headers.setAuthorization(`Bearer ${tokens.accessToken}`);
    return config;
  });

  async function send<Body>(
    config: AxiosRequestConfig,
    schema: ZodType<Body>,
  ): Promise<Body> {
    const sentAt = ports.now().getTime();
    let reply: AxiosResponse<unknown> | undefined;
    let reached = true;
    try {
      reply = await http.request<unknown>(config);
      return readReply(reply, schema);
    } catch (error) {
      reached = !isOutage(asProblem(error));
      throw error;
    } finally {
      // A refusal tells the time as well as a 200 does. A portal's page does not.
      if (reached) {
        const serverTime = new Date(String(reply?.headers.date));
        clock.correct(serverTime, ports.now().getTime() - sentAt);
      }
      onContact(reached);
    }
  }

  async function setTokens(next: Tokens): Promise<void> {
    tokens = next;
    // They work from memory. At worst the next launch refreshes, or asks for the password.
    await ports.tokens.write(next).catch(() => undefined);
  }

  async function refresh(): Promise<void> {
    const { refreshToken } = tokens;
    try {
      const { accessToken } = await send(
        { method: "POST", url: "/auth/refresh", data: { refreshToken } },
        refreshReplySchema,
      );
      await setTokens({ accessToken, refreshToken });
    } finally {
      refreshing = null;
    }
  }

  return {
    refreshToken: () => tokens.refreshToken,
    setTokens,
    async request(config, schema) {
      const tokensUsed = tokens;
      try {
        return await send(config, schema);
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
      }
      try {
        // Another request may have refreshed already, or be doing so now.
        if (tokens === tokensUsed) refreshing ??= refresh();
        await refreshing;
        return await send(config, schema);
      } catch (error) {
        if (isUnauthorized(error) && !signal.aborted) onExpired();
        throw error;
      }
    },
  };
}
