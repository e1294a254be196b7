import type { Hono } from "hono";

import { setImmediate } from "node:timers/promises";

import { createGate } from "@jotwren/sync/test/gate";
import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

export type NetworkFault =
  "lostReply" | "heldReply" | "lateRequest" | "badGateway";

/** Carries phones' requests to the real app, one at a time, so that a seed always plays out the same. */
export function createNetwork(app: Hono) {
  const lateRequests: InternalAxiosRequestConfig[] = [];
  const replyBodies: string[] = [];
  let heldReplies = createGate();
  let lastRequest: Promise<unknown> = Promise.resolve();
  let fault: NetworkFault | null = null;

  function callServer(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const request = lastRequest.then(async () => {
      const reply = await app.request(String(config.url), {
        method: config.method?.toUpperCase(),
        headers: {
          Authorization: String(config.headers.Authorization),
          "Content-Type": "application/json",
        },
        body: config.data,
      });
      const data = await reply.text();
      replyBodies.push(data);
      const headers = Object.fromEntries(reply.headers);
      return { status: reply.status, statusText: "", data, headers, config };
    });
    lastRequest = request;
    return request;
  }

  const adapter: AxiosAdapter = async (config) => {
    const timedOut = new AxiosError(
      "timeout exceeded",
      AxiosError.ECONNABORTED,
    );
    switch (fault) {
      case "badGateway":
        return { status: 502, statusText: "", data: "", headers: {}, config };
      case "lateRequest":
        lateRequests.push(config);
        throw timedOut;
      case "lostReply":
        await callServer(config);
        throw timedOut;
      case "heldReply":
        return callServer(config).finally(heldReplies.pass);
      case null:
        return callServer(config);
    }
  };

  return {
    adapter,
    /** All that the server has answered, whether or not a phone heard it. */
    replyBodies,
    setFault(next: NetworkFault | null) {
      fault = next;
    },
    releaseReplies() {
      heldReplies.release();
      heldReplies = createGate();
    },
    landLateRequests: () => Promise.all(lateRequests.splice(0).map(callServer)),
    /** Resolves once every phone is idle, or is waiting for a held reply. */
    async quiet() {
      let waitedFor: Promise<unknown>;
      do {
        waitedFor = lastRequest;
        await waitedFor;
        await setImmediate();
      } while (waitedFor !== lastRequest);
    },
  };
}
