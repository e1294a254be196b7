import { type Changes, changesSchema } from "@jotwren/domain/changes";
import { type Student, studentSchema } from "@jotwren/domain/student";
import { userSchema } from "@jotwren/domain/user";
import pLimit from "p-limit";
import { z } from "zod";

import type { Api } from "../api/api";
import type { Cache } from "../cache/cache";
import { asProblem, type Problem } from "../problem";

const STUDENTS_AT_A_TIME = 6;

const studentListSchema = z.array(studentSchema);

function isBehind(cache: Cache, { id, version }: Student): boolean {
  const cached = cache.store.getState().students.get(id);
  return !cached?.downloaded || cache.cursorOf(id) < version;
}

async function downloadRecords(
  api: Api,
  cache: Cache,
  studentId: string,
): Promise<void> {
  let page: Changes;
  do {
    const since = cache.cursorOf(studentId);
    page = await api.request(
      { url: `/students/${studentId}/changes?since=${since}` },
      changesSchema,
    );
    await cache.putPage(studentId, since, page);
  } while (page.more || cache.cursorOf(studentId) < page.upTo);
}

async function downloadStudents(api: Api, cache: Cache): Promise<void> {
  const students = await api.request({ url: "/students" }, studentListSchema);
  await cache.setRoster(students);

  // One student's failure holds up no other, but a dead network is not waited out once for each.
  const problems: Problem[] = [];
  await pLimit(STUDENTS_AT_A_TIME).map(students, async (student) => {
    const unreachable = problems.some(({ code }) => code === "unreachable");
    if (unreachable || !isBehind(cache, student)) return;
    try {
      await downloadRecords(api, cache, student.id);
    } catch (error) {
      problems.push(asProblem(error));
    }
  });
  if (problems[0]) throw problems[0];
}

async function downloadUser(api: Api, cache: Cache): Promise<void> {
  await cache.updateUser(await api.request({ url: "/me" }, userSchema));
}

/** Brings the cache up to date as far as it can, and gives what stopped it. The next download fetches the rest. */
export async function download(
  api: Api,
  cache: Cache,
): Promise<Problem | null> {
  const [userProblem, studentsProblem] = await Promise.all([
    downloadUser(api, cache).catch(asProblem),
    downloadStudents(api, cache).catch(asProblem),
  ]);
  return studentsProblem ?? userProblem ?? null;
}
