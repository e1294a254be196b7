import { type BatchWrite, batchReplySchema } from "@jotwren/domain/batch";
import { chartWriteSchema, goalWriteSchema } from "@jotwren/domain/chart/chart";
import {
  dayCommentWriteSchema,
  dayStatusWriteSchema,
  markWriteSchema,
} from "@jotwren/domain/chart/dayRecords";
import { noteWriteSchema } from "@jotwren/domain/note";
import { stampField, tombstoneSchema } from "@jotwren/domain/record";
import { studentWriteSchema } from "@jotwren/domain/student";
import { userSchema } from "@jotwren/domain/user";
import { type ZodType, z } from "zod";

import { type Change, changeSchema, deletion } from "../change";
import { asProblem, type Problem } from "../problem";
import type { QueueItem } from "../queue/queueItem";
import type { Api } from "./api";
import { readReply, unreachable } from "./http";

/** `stored` is the record as it now stands on the server, which may be a colleague's later one. */
export type Accepted = { item: QueueItem; stored: Change };

/** The server takes the items in order, as far as the first that fails. */
type Delivery = {
  accepted: Accepted[];
  /** What stopped the item after the accepted ones. */
  problem: Problem | null;
};

function upsert(path: string, payload: unknown): BatchWrite {
  return { op: "upsert", path, payload };
}

function writeFor({ student, change }: QueueItem): BatchWrite {
  const { kind, record } = change;
  switch (kind) {
    case "settings":
      return upsert("/me", record);
    case "students":
      return upsert(`/students/${record.id}`, studentWriteSchema.parse(record));
    case "deletedStudents":
      return { op: "delete", path: `/students/${record.id}` };
    case "notes":
      return upsert(`/notes/${record.id}`, noteWriteSchema.parse(record));
    case "deletedNotes":
      return {
        op: "delete",
        path: `/notes/${record.id}?studentId=${student?.id}`,
      };
    case "charts":
      return upsert(`/charts/${record.id}`, chartWriteSchema.parse(record));
    case "goals":
      return upsert(`/goals/${record.id}`, goalWriteSchema.parse(record));
    case "marks":
      return upsert("/marks", markWriteSchema.parse(record));
    case "dayComments":
      return upsert("/day-comments", dayCommentWriteSchema.parse(record));
    case "dayStatuses":
      return upsert("/day-statuses", dayStatusWriteSchema.parse(record));
  }
}

function replySchemaFor({ kind }: Change): ZodType<Change> {
  if (kind === "settings") {
    return userSchema
      .extend(stampField)
      .transform((record) => ({ kind, record }));
  }
  const sameKind = z.preprocess((record) => ({ kind, record }), changeSchema);
  if (kind !== "students" && kind !== "notes") return sameKind;
  // Saving a record that was deleted elsewhere gets its tombstone.
  return sameKind.or(
    tombstoneSchema.transform(({ id, version }) => deletion(kind, id, version)),
  );
}

function sendAlone(api: Api, item: QueueItem): Promise<Change> {
  const { op, path, payload } = writeFor(item);
  const saveMethod = item.change.kind === "settings" ? "PATCH" : "PUT";
  return api.request(
    {
      method: op === "delete" ? "DELETE" : saveMethod,
      url: path,
      data: payload,
    },
    replySchemaFor(item.change),
  );
}

/** One request: a lone item uses its own route, and several go as a batch. */
export async function deliver(api: Api, items: QueueItem[]): Promise<Delivery> {
  const accepted: Accepted[] = [];
  try {
    const [first, second] = items;
    if (first && !second) {
      accepted.push({ item: first, stored: await sendAlone(api, first) });
      return { accepted, problem: null };
    }

    const { results } = await api.request(
      { method: "POST", url: "/batch", data: { writes: items.map(writeFor) } },
      batchReplySchema,
    );
    for (const [index, item] of items.entries()) {
      const result = results[index];
      if (!result) throw unreachable();
      const reply = { status: result.status, data: result.body, headers: {} };
      accepted.push({
        item,
        stored: readReply(reply, replySchemaFor(item.change)),
      });
    }
    return { accepted, problem: null };
  } catch (error) {
    return { accepted, problem: asProblem(error) };
  }
}
