import { NO_ACCESS_MESSAGE } from "@jotwren/domain/refusal";
import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from "axios";

import { type Reply, refusalReply } from "./fakeServer/refusals";
import { type ApiRequest, createFakeServer } from "./fakeServer/routes";
import { schoolOn } from "./fakeServer/school";
import { createGate, type Gate } from "./gate";

export const RETRY_AFTER_SECONDS = 45;

const WEB_PAGE = "<html><body>Please sign in to the network.</body></html>";

const CANNED_REPLIES = {
  401: refusalReply("unauthorized", "Sign in again."),
  403: refusalReply("no_access", NO_ACCESS_MESSAGE),
  429: refusalReply("rate_limited", "Too many tries. Try again in a minute."),
  500: refusalReply("server_error", "The server had a problem. Try again."),
  503: { status: 503, body: "Service Unavailable" },
  portal: { status: 200, body: WEB_PAGE },
  jsonPortal: { status: 200, body: { captive: true } },
  webFilter401: { status: 401, body: WEB_PAGE },
  webFilter403: { status: 403, body: WEB_PAGE },
};

/**
 * - "timeout": fails at once, without reaching the server until `landLateRequests`.
 * - "hang": gives no answer until the client's own timeout.
 * - "lostReply": the server acts on it, but the phone does not hear.
 * - Any other is answered in the server's place.
 */
export type Fault =
  "timeout" | "hang" | "lostReply" | keyof typeof CANNED_REPLIES;

function lineOf({ method, path }: ApiRequest) {
  return `${method} ${path}`;
}

function timedOut(config: InternalAxiosRequestConfig) {
  return new AxiosError("timeout exceeded", AxiosError.ECONNABORTED, config);
}

function hang(config: InternalAxiosRequestConfig) {
  return new Promise<never>((_, reject) => {
    const timer = setTimeout(giveUp, config.timeout);
    config.signal?.addEventListener?.("abort", giveUp);
    function giveUp() {
      clearTimeout(timer);
      config.signal?.removeEventListener?.("abort", giveUp);
      reject(timedOut(config));
    }
  });
}

export type FakeApi = ReturnType<typeof createFakeApi>;

/**
 * The server in memory, behind an axios adapter. Wherever a `route` is taken, it is any part of
 * a request's "METHOD /path", such as "PUT /notes" or "/changes". Left out, it means all.
 */
export function createFakeApi(now = () => new Date()) {
  const server = createFakeServer(now);
  const requests: ApiRequest[] = [];
  const lateRequests: (() => Reply)[] = [];
  const heldReplies: { route: string; gate: Gate }[] = [];
  let faults: { route: string; fault: Fault; times: number }[] = [];

  async function exchange(config: InternalAxiosRequestConfig): Promise<Reply> {
    const request = {
      method: String(config.method).toUpperCase(),
      path: String(config.url),
      body: config.data && JSON.parse(config.data),
    };
    requests.push(request);
    const token = String(config.headers.Authorization).replace("Bearer ", "");
    // As JSON, so that a held reply stays as it was when the server gave it.
    const answer = (): Reply =>
      JSON.parse(JSON.stringify(server.answer(request, token)));
    const applies = ({ route }: { route: string }) =>
      lineOf(request).includes(route);

    const rule = faults.find((each) => each.times > 0 && applies(each));
    if (rule) rule.times -= 1;
    if (rule?.fault === "hang") return hang(config);
    if (rule?.fault === "timeout") {
      lateRequests.push(answer);
      throw timedOut(config);
    }
    if (rule?.fault === "lostReply") {
      answer();
      throw timedOut(config);
    }
    const reply = rule ? CANNED_REPLIES[rule.fault] : answer();
    await Promise.all(
      heldReplies.filter(applies).map(({ gate }) => gate.pass()),
    );
    return reply;
  }

  const adapter: AxiosAdapter = async (config) => {
    const { status, body } = await exchange(config);
    const headers = {
      date: now().toUTCString(),
      ...(status === 429 && { "retry-after": String(RETRY_AFTER_SECONDS) }),
    };
    return { status, statusText: "", data: body, headers, config };
  };

  return {
    ...schoolOn(server, now),
    adapter,
    /** Every request that was sent, oldest first. */
    requests,
    /** Gives the "METHOD /path" of each request since it was last called. */
    takeRequests: (route = "") =>
      requests
        .splice(0)
        .map(lineOf)
        .filter((line) => line.includes(route)),

    fail(fault: Fault, route = "") {
      faults.push({ route, fault, times: Infinity });
    },
    failOnce(fault: Fault, route = "") {
      faults.push({ route, fault, times: 1 });
    },
    recover() {
      faults = [];
    },
    landLateRequests() {
      for (const land of lateRequests.splice(0)) land();
    },
    /** The server acts on these requests, and its replies wait for `release`. */
    holdReplies(route = "") {
      const gate = createGate();
      heldReplies.push({ route, gate });
      return gate;
    },
  };
}
