import { refusalReplySchema } from "@jotwren/domain/refusal";
import axios, { type AxiosInstance, type AxiosResponse } from "axios";
import type { ZodType } from "zod";

import type { SyncPorts } from "../ports";
import { Problem } from "../problem";

const TIMEOUT_MS = 10_000;
const USUAL_RETRY_AFTER_SECONDS = 60;

export class RateLimited extends Problem {
  readonly retryAfterSeconds: number;

  constructor(message: string, retryAfterSeconds: number) {
    super("rate_limited", message);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function unreachable(): Problem {
  return new Problem(
    "unreachable",
    "Can't reach the server. Check your connection and try again.",
  );
}

/** No reply, a reply that is not ours, or a 5xx: the same request may work later. */
export function isOutage({ code }: Problem): boolean {
  return code === "unreachable" || code === "server_error";
}

export function createHttp(
  server: SyncPorts["server"],
  signal: AbortSignal,
): AxiosInstance {
  const http = axios.create({
    ...server,
    signal,
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });
  // An axios error holds the request's body and token, so none gets past here.
  http.interceptors.response.use(null, () => Promise.reject(unreachable()));
  return http;
}

type Reply = Pick<AxiosResponse<unknown>, "status" | "data" | "headers">;

function problemIn({ data, headers }: Reply): Problem {
  const refusal = refusalReplySchema.safeParse(data);
  if (!refusal.success) return unreachable();

  const { code, message } = refusal.data.error;
  if (code === "rate_limited") {
    const seconds = Number(headers["retry-after"]);
    return new RateLimited(message, seconds || USUAL_RETRY_AFTER_SECONDS);
  }
  if (code === "server_error") {
    return new Problem(
      code,
      "The server is having trouble. Try again in a few minutes.",
    );
  }
  // The server puts the field's name first, which means nothing to a teacher.
  return new Problem(code, message.replace(/^[\w.]+: /, ""));
}

/** A reply is ours only if its body passes our schema: a Wi-Fi portal also answers 200, and a web filter 403. */
export function readReply<Body>(reply: Reply, schema: ZodType<Body>): Body {
  if (reply.status !== 200) throw problemIn(reply);
  const body = schema.safeParse(reply.data);
  if (!body.success) throw unreachable();
  return body.data;
}
