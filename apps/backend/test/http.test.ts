import { once } from "node:events";
import { request } from "node:http";

import { LIMITS } from "@jotwren/domain/limits";
import { expect, test } from "vitest";

import { refusedAs } from "./caller";
import { openSchool } from "./school";

const school = await openSchool();

/** Over a real socket, and with the body as given. */
async function sendRaw(
  method: string,
  path: string,
  body: string | ReadableStream,
  type = "application/json",
) {
  const { accessToken } = await school.newUser();
  const headers = {
    Authorization: `Bearer ${accessToken}`,
    "Content-Type": type,
  };
  const reply = await fetch(school.url + path, {
    method,
    headers,
    body,
    duplex: "half",
  });
  return { status: reply.status, body: await reply.json() };
}

test("the health check needs no sign-in", async () => {
  expect(await school.visitor.get("/health")).toMatchObject({
    status: 200,
    body: { ok: true },
  });
});

test.each([
  ["GET", "/nowhere"],
  ["DELETE", "/me"],
])("%s %s is not found", async (method, path) => {
  expect(await school.visitor.send(method, path)).toMatchObject(
    refusedAs("not_found"),
  );
});

test.each(["/health", "/me", "/nowhere"])(
  "the reply from %s may not be cached",
  async (path) => {
    const reply = await fetch(school.url + path);

    expect(reply.headers.get("Cache-Control")).toBe("no-store");
  },
);

test("the Date header is the time that stamps are judged by", async () => {
  const reply = await fetch(`${school.url}/me`);

  expect(reply.headers.get("Date")).toBe("Thu, 08 Oct 2026 15:00:00 GMT");
});

test.each(["", "{", "<html>"])(
  "the body %j is refused as not JSON",
  async (body) => {
    expect(await sendRaw("PATCH", "/me", body)).toMatchObject(
      refusedAs("invalid", "JSON"),
    );
  },
);

test("a body of another type is refused, not read as empty", async () => {
  const reply = await sendRaw(
    "PATCH",
    "/me",
    '{"reminderOn":true}',
    "text/plain",
  );

  expect(reply).toMatchObject(refusedAs("invalid", "Content-Type"));
});

test("a body of exactly 1 MB is read", async () => {
  const reply = await sendRaw("PATCH", "/me", "{}".padEnd(LIMITS.bodyBytes));

  expect(reply.status).toBe(200);
});

test("a body over 1 MB is refused before it is sent", async () => {
  const headers = { "Content-Length": LIMITS.bodyBytes + 1 };
  const unfinished = request(`${school.url}/auth/login`, {
    method: "POST",
    headers,
  });

  unfinished.flushHeaders();

  const [reply] = await once(unfinished, "response");
  unfinished.destroy();
  expect(reply.statusCode).toBe(413);
});

test("a body of unknown length is refused once it passes 1 MB", async () => {
  const body = new Blob(["{}".padEnd(LIMITS.bodyBytes + 1)]).stream();

  expect(await sendRaw("PATCH", "/me", body)).toMatchObject(
    refusedAs("too_large"),
  );
});

test("a batch payload nested 100,000 deep is refused", async () => {
  const payload = "[".repeat(100_000) + "]".repeat(100_000);
  const body = `{"writes":[{"op":"upsert","path":"/marks","payload":${payload}}]}`;

  expect(await sendRaw("POST", "/batch", body)).toMatchObject(
    refusedAs("invalid", "writes.0.payload"),
  );
});
