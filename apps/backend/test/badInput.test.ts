import { batchReplySchema } from "@jotwren/domain/batch";
import { refusalReplySchema } from "@jotwren/domain/refusal";
import fc from "fast-check";
import { expect, test } from "vitest";

import { methodAndPath, type RequestParts, validRequests } from "./everyRoute";
import { openSchool } from "./school";

const school = await openSchool();

const oddText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.uuid(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constantFrom(
    ...["\0", "%", "'", "__proto__", "x".repeat(5000), "-1", "2147483648"],
    ...["0000-01-01", "1970-01-01", "2026-02-30", "9999-12-31"],
    "0000-01-01T00:00:00Z",
    "1970-01-01T00:00:00Z",
    "2026-10-08T23:59:60Z",
    "2026-10-08T10:00:00.123456789+23:59",
    "9999-12-31T23:59:59-23:59",
  ),
);

const oddValue = fc.oneof(
  oddText,
  fc.jsonValue(),
  fc.constantFrom(undefined, null, "\uD800", -1, 0.5, 2 ** 31, 1e308),
);

/** The object with one of its fields replaced, which gets further into a route than pure noise. */
function oneFieldOdd<Value>(
  valid: Record<string, Value>,
  odd: fc.Arbitrary<Value>,
) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(valid)), odd)
    .map(([field, value]) => ({ ...valid, [field]: value }));
}

function spoiled(valid: RequestParts) {
  const { id, query, body } = valid;
  const ways = [
    id && oddText.map((id) => ({ id })),
    query && oneFieldOdd(query, oddText).map((query) => ({ query })),
    body && oneFieldOdd<unknown>(body, oddValue).map((body) => ({ body })),
    body && oddValue.map((body) => ({ body })),
  ];
  return ways.flatMap((way) =>
    way ? [way.map((part) => ({ ...valid, ...part }))] : [],
  );
}

async function teacherWithRequests() {
  const records = await school.teacherWithGoal();
  const note = await records.teacher.addNote(records.sam);
  const requests: Record<string, RequestParts> = validRequests({
    ...records,
    note,
  });
  return { ...records, requests };
}

const routesWithInput = Object.entries((await teacherWithRequests()).requests)
  .filter(([, parts]) => spoiled(parts).length > 0)
  .map(([route]) => route);

test.each(routesWithInput)(
  "%s takes odd input or refuses it without harm",
  async (route) => {
    const { teacher, requests } = await teacherWithRequests();
    // Any write raises a student's version, so the user with their roster shows every change.
    const visibleState = async () => [
      (await teacher.get("/me")).body,
      (await teacher.get("/students")).body,
    ];
    const oddRequest = fc.oneof(...spoiled(requests[route] ?? {}));

    const doesNoHarm = fc.asyncProperty(
      oddRequest,
      async ({ body, ...address }) => {
        const before = await visibleState();

        const reply = await teacher.send(
          ...methodAndPath(route, address),
          body,
        );

        expect(reply.status).toBeLessThan(500);
        if (reply.status === 200) return;
        expect(refusalReplySchema.parse(reply.body).error.message).not.toBe("");
        expect(await visibleState()).toEqual(before);
      },
    );

    await fc.assert(doesNoHarm, { seed: 2026, numRuns: 40 });
  },
);

test("no write in a batch gives a 5xx", async () => {
  const { teacher, requests } = await teacherWithRequests();
  const paths = Object.entries(requests).map(
    ([route, parts]) => methodAndPath(route, parts)[1],
  );
  const oddWrite = fc.record({
    op: fc.constantFrom("upsert", "delete"),
    path: fc.oneof(
      fc.constantFrom(...paths),
      oddText.map((text) => `/${text}`),
      oddText.map((text) => `/notes/${text}`),
    ),
    payload: oddValue,
  });

  const isAnswered = fc.asyncProperty(oddWrite, async (write) => {
    const reply = await teacher.post("/batch", { writes: [write] });

    const [result] = batchReplySchema.parse(reply.body).results;
    expect(result?.status).toBeLessThan(500);
  });

  await fc.assert(isAnswered, { seed: 2026, numRuns: 200 });
});
