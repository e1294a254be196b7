import { randomUUID } from "node:crypto";

import { PASSWORD } from "./school";
import {
  chartWrite,
  commentWrite,
  goalWrite,
  LATER,
  markWrite,
  noteWrite,
  type Parent,
  statusWrite,
  studentWrite,
  TODAY,
} from "./writes";

type Records = {
  teacher: { email: string; refreshToken: string };
  sam: Parent;
  note: Parent;
  chart: Parent;
  goal: Parent & { chartId: string };
};

export type RequestParts = {
  id?: string;
  query?: Record<string, string>;
  body?: Record<string, unknown>;
};

export type Endpoint = keyof ReturnType<typeof validRequests>;

/** A well-formed request to each route. A word in brackets tells two uses of one route apart. */
export function validRequests({ teacher, sam, note, chart, goal }: Records) {
  const { email, refreshToken } = teacher;
  const edit = { updatedAt: LATER };
  const year = { schoolYearStart: "2026-08-24", schoolYearEnd: "2027-06-11" };
  const markInBatch = {
    op: "upsert",
    path: "/marks",
    payload: markWrite(goal),
  };

  return {
    "GET /health": {},
    "POST /auth/login": { body: { email, password: PASSWORD } },
    "POST /auth/refresh": { body: { refreshToken } },
    "POST /auth/logout": { body: { refreshToken } },
    "GET /me": {},
    "PATCH /me": { body: { ...year, reminderOn: true, reminderTime: "16:00" } },
    "POST /me/deletion-request": {},
    "POST /me/password": {
      body: { currentPassword: PASSWORD, newPassword: "a newer password" },
    },
    "GET /students": {},
    "PUT /students/:id": { id: sam.id, body: studentWrite(edit) },
    "DELETE /students/:id": { id: sam.id },
    "GET /students/:id/notes": {
      id: sam.id,
      query: { cursor: `${TODAY}_${LATER}_${note.id}` },
    },
    "GET /students/:id/changes": { id: sam.id, query: { since: "0" } },
    "PUT /notes/:id (new)": { id: randomUUID(), body: noteWrite(sam) },
    "PUT /notes/:id": { id: note.id, body: noteWrite(sam, edit) },
    "DELETE /notes/:id (unseen)": {
      id: randomUUID(),
      query: { studentId: sam.id },
    },
    "DELETE /notes/:id": { id: note.id },
    "GET /charts": { query: { studentId: sam.id, from: TODAY, to: TODAY } },
    "PUT /charts/:id (new)": { id: randomUUID(), body: chartWrite(sam) },
    "PUT /charts/:id": {
      id: chart.id,
      body: chartWrite(sam, { ...edit, target: 70 }),
    },
    "PUT /goals/:id (new)": { id: randomUUID(), body: goalWrite(chart) },
    "PUT /goals/:id": {
      id: goal.id,
      body: goalWrite(chart, {
        ...edit,
        archived: true,
        addedOn: TODAY,
        archivedOn: TODAY,
      }),
    },
    "PUT /marks": { body: markWrite(goal) },
    "PUT /day-comments": { body: commentWrite(chart) },
    "PUT /day-statuses": { body: statusWrite(sam) },
    "POST /batch": { body: { writes: [markInBatch] } },
  } satisfies Record<string, RequestParts>;
}

export function methodAndPath(route: string, { id = "", query }: RequestParts) {
  const [method = "", pattern = ""] = route.split(" ");
  const path = pattern.replace(":id", encodeURIComponent(id));
  return [method, `${path}?${new URLSearchParams(query)}`] as const;
}
