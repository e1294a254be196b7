import { createTestDatabase } from "@jotwren/backend/test/testDatabase";
import { afterAll, expect, test } from "vitest";

import { createDevApi } from "../devApi";

const { db, drop } = await createTestDatabase();
afterAll(drop);

async function replyHeadersFor(origin: string) {
  const reply = await createDevApi(db).request("/health", {
    headers: { origin },
  });
  return reply.headers;
}

test.each([
  ["http://localhost:8082", true],
  ["http://127.0.0.1:8082", true],
  ["https://elsewhere.example", false],
])("a page at %s may call the API: %s", async (origin, allowed) => {
  const headers = await replyHeadersFor(origin);

  expect(headers.has("Access-Control-Allow-Origin")).toBe(allowed);
});

test("the preview may read the headers that syncing needs", async () => {
  const headers = await replyHeadersFor("http://localhost:8082");

  expect(headers.get("Access-Control-Expose-Headers")).toBe("Date,Retry-After");
});
