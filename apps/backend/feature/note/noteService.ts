import type { Queryable } from "@jotwren/database/connect";
import type { Note, NoteWrite } from "@jotwren/domain/note";
import type { Tombstone } from "@jotwren/domain/record";
import type { User } from "@jotwren/domain/user";

import type { Deps } from "../../context";
import { type Asking, writeForStudent } from "../../records/studentGate";
import { checkDate, checkStamp, isLater } from "../../records/timeRules";
import { tombstoneOf } from "../../records/tombstone";
import { noAccess, Refusal } from "../../refusal";
import {
  eraseNote,
  findNote,
  insertIfNew,
  replaceNote,
  traceNoteId,
} from "./noteQueries";

export async function recordNote(
  { db, clock }: Deps,
  user: User,
  id: string,
  write: NoteWrite,
): Promise<Note | Tombstone> {
  checkStamp(write, clock);

  const asking = { userId: user.id, studentId: write.studentId };
  return writeForStudent(db, asking, async (tx, version) => {
    const author = { authorId: user.id, authorName: user.displayName };
    const note = { ...write, ...author, id, version };
    // Most notes are new, so the insert comes before any read. A refusal rolls it back.
    if (await insertIfNew(tx, note)) {
      checkDate(write, user, clock);
      return note;
    }

    const stored = await findAsAuthor(tx, asking, id);
    if (!stored) throw noAccess();
    if ("deleted" in stored || !isLater(write, stored)) return stored;

    if (write.date !== stored.date) checkDate(write, user, clock);
    const edited = {
      ...stored,
      ...write,
      createdAt: stored.createdAt,
      version,
    };
    await replaceNote(tx, edited);
    return edited;
  });
}

/** `claimedStudentId` counts only for a note that the server has never seen, whose PUT may yet arrive. */
export async function withdrawNote(
  { db }: Deps,
  user: User,
  id: string,
  claimedStudentId: string | undefined,
): Promise<Tombstone> {
  const studentId = (await traceNoteId(db, id))?.studentId ?? claimedStudentId;
  if (!studentId) throw noAccess();

  const asking = { userId: user.id, studentId };
  return writeForStudent(db, asking, async (tx, version) => {
    const stored = await findAsAuthor(tx, asking, id);
    if (stored && "deleted" in stored) return stored;

    await eraseNote(tx, { id, studentId, version });
    return tombstoneOf({ id, version });
  });
}

async function findAsAuthor(
  tx: Queryable,
  { userId, studentId }: Asking,
  id: string,
): Promise<Note | Tombstone | undefined> {
  const trace = await traceNoteId(tx, id);
  if (!trace) return undefined;
  if (trace.studentId !== studentId) throw noAccess();

  const note = await findNote(tx, id);
  if (!note) return tombstoneOf({ id, version: trace.version });
  if (note.authorId !== userId) {
    throw new Refusal("no_access", "Only its author can change a note.");
  }
  return note;
}
