import { describe, expect, test } from "vitest";

import {
  type Endpoint,
  methodAndPath,
  type RequestParts,
  validRequests,
} from "./everyRoute";
import { openSchool } from "./school";

const school = await openSchool();

/** The author is the recorder who wrote the note that is asked for. */
const CALLERS = [
  "owner",
  "author",
  "recorder",
  "viewer",
  "stranger",
  "no token",
] as const;

const STATUSES: [Endpoint, number[]][] = [
  ["GET /health", [200, 200, 200, 200, 200, 200]],
  ["POST /auth/login", [200, 200, 200, 200, 200, 200]],
  ["POST /auth/refresh", [200, 200, 200, 200, 200, 200]],
  ["POST /auth/logout", [200, 200, 200, 200, 200, 200]],
  ["GET /me", [200, 200, 200, 200, 200, 401]],
  ["PATCH /me", [200, 200, 200, 200, 200, 401]],
  ["POST /me/deletion-request", [200, 200, 200, 200, 200, 401]],
  ["POST /me/password", [200, 200, 200, 200, 200, 401]],
  ["GET /students", [200, 200, 200, 200, 200, 401]],
  ["PUT /students/:id", [200, 403, 403, 403, 403, 401]],
  ["DELETE /students/:id", [200, 403, 403, 403, 403, 401]],
  ["GET /students/:id/notes", [200, 200, 200, 200, 403, 401]],
  ["GET /students/:id/changes", [200, 200, 200, 403, 403, 401]],
  ["PUT /notes/:id (new)", [200, 200, 200, 403, 403, 401]],
  ["PUT /notes/:id", [403, 200, 403, 403, 403, 401]],
  ["DELETE /notes/:id (unseen)", [200, 200, 200, 403, 403, 401]],
  ["DELETE /notes/:id", [403, 200, 403, 403, 403, 401]],
  ["GET /charts", [200, 200, 200, 200, 403, 401]],
  ["PUT /charts/:id (new)", [200, 200, 200, 403, 403, 401]],
  ["PUT /charts/:id", [200, 200, 200, 403, 403, 401]],
  ["PUT /goals/:id (new)", [200, 200, 200, 403, 403, 401]],
  ["PUT /goals/:id", [200, 200, 200, 403, 403, 401]],
  ["PUT /marks", [200, 200, 200, 403, 403, 401]],
  ["PUT /day-comments", [200, 200, 200, 403, 403, 401]],
  ["PUT /day-statuses", [200, 200, 200, 403, 403, 401]],
  ["POST /batch", [200, 200, 200, 403, 403, 401]],
];

async function statusFor(route: Endpoint, who: (typeof CALLERS)[number]) {
  const { teacher, sam, chart, goal } = await school.teacherWithGoal();
  const author = await school.newColleague(sam, "recorder");
  const note = await author.addNote(sam);
  const callers = {
    owner: () => teacher,
    author: () => author,
    recorder: () => school.newColleague(sam, "recorder"),
    viewer: () => school.newColleague(sam, "viewer"),
    stranger: () => school.newUser(),
    "no token": () => school.visitor,
  };
  const caller = await callers[who]();

  const parts: RequestParts = validRequests({
    teacher,
    sam,
    note,
    chart,
    goal,
  })[route];
  const reply = await caller.send(...methodAndPath(route, parts), parts.body);
  // A batch is judged by the write that it carries.
  return reply.body.results?.[0].status ?? reply.status;
}

describe(`the answers to ${CALLERS.join(", ")}`, () => {
  test.each(STATUSES)("%s gives %j", async (route, expected) => {
    const statuses = await Promise.all(
      CALLERS.map((who) => statusFor(route, who)),
    );

    expect(statuses).toEqual(expected);
  });

  test("cover every route of the app", () => {
    const served = school.app.routes
      .filter(({ method }) => method !== "ALL")
      .map(({ method, path }) => `${method} ${path}`);
    const listed = STATUSES.map(([route]) => route.replace(/ \(.+\)/, ""));

    expect(new Set(listed)).toEqual(new Set(served));
  });
});
