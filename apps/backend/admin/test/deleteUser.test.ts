import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { sha256 } from "../../feature/auth/secrets";
import { refusedAs } from "../../test/caller";
import { openSchool } from "../../test/school";
import { commentWrite, LATER, markWrite, statusWrite } from "../../test/writes";
import { deleteUser } from "../deleteUser";
import { unshareStudent } from "../sharing";

const school = await openSchool();

/** The leaver has made every kind of record for a teacher's student, and had the last word on the day. */
async function studentWithLeaver() {
  const { teacher, sam } = await school.teacherWithStudent();
  const leaver = await school.newUser(`Name ${randomUUID()}`);
  const words = `Words ${randomUUID()}`;
  await school.share(sam, leaver, "recorder");

  const chart = await leaver.addChart(sam);
  const goal = await leaver.addGoal(chart);
  const tough = { tough: true, intensity: "low", before: words, after: words };
  const note = await leaver.addNote(sam, { text: words, ...tough });
  await leaver.put("/marks", markWrite(goal));
  await leaver.put("/day-statuses", statusWrite(sam));
  await leaver.put(
    "/day-comments",
    commentWrite(chart, { text: words, updatedAt: LATER }),
  );
  return { teacher, leaver, sam, chart, goal, note, words };
}

describe("what the user wrote", () => {
  test("is in no table, nor is their name or address", async () => {
    const { leaver, words } = await studentWithLeaver();
    await school.logIn(leaver.email, "wrong");
    const traces = [
      words,
      leaver.displayName,
      leaver.email,
      sha256(leaver.email),
    ];
    const tracesStored = async () => {
      const stored = await school.everythingStored();
      return traces.filter((trace) => stored.includes(trace));
    };
    expect(await tracesStored()).toEqual(traces);

    await deleteUser(school.db, leaver.email);

    expect(await tracesStored()).toEqual([]);
  });

  test("is erased from a student they had lost", async () => {
    const { leaver, sam, words } = await studentWithLeaver();
    await unshareStudent(school.db, { studentId: sam.id, email: leaver.email });

    await deleteUser(school.db, leaver.email);

    expect(await school.everythingStored()).not.toContain(words);
  });

  test("is erased from a colleague's deleted student", async () => {
    const { teacher, leaver, sam, words } = await studentWithLeaver();
    await teacher.delete(`/students/${sam.id}`);

    await deleteUser(school.db, leaver.email);

    expect(await school.everythingStored()).not.toContain(words);
  });

  test.each(["kept", "lost"])(
    "is blanked in a colleague's next download, when they had %s the student",
    async (access) => {
      const { teacher, leaver, sam, note } = await studentWithLeaver();
      if (access === "lost")
        await unshareStudent(school.db, {
          studentId: sam.id,
          email: leaver.email,
        });
      const { upTo } = await teacher.changes(sam);

      await deleteUser(school.db, leaver.email);

      const nameless = { authorId: null, authorName: null };
      expect(await teacher.changes(sam, upTo)).toMatchObject({
        deletedNotes: [{ id: note.id }],
        charts: [{ createdBy: null }],
        marks: [{ value: "met", ...nameless }],
        dayStatuses: [{ status: "absent", ...nameless }],
        dayComments: [{ text: "", authorId: leaver.id, authorName: null }],
      });
    },
  );

  test("gives way to the colleague's comment that it had replaced", async () => {
    const { teacher, leaver, sam, chart } = await studentWithLeaver();
    const comment = await teacher.put("/day-comments", commentWrite(chart));

    await deleteUser(school.db, leaver.email);

    const reply = await teacher.get(`/charts?studentId=${sam.id}`);
    expect(reply.body).toMatchObject([{ dayComments: [comment.body] }]);
  });

  test("cannot slip in while the deletion runs", async () => {
    const { leaver, chart } = await studentWithLeaver();

    const reply = await school.overtake(
      () => leaver.put("/day-comments", commentWrite(chart)),
      (tx) => deleteUser(tx, leaver.email),
    );

    expect(reply).toMatchObject(refusedAs("no_access"));
  });
});

describe("the user's own student", () => {
  test("is erased with all their records when only a viewer is left", async () => {
    const { teacher, sam, chart, goal } = await school.teacherWithGoal();
    await school.newColleague(sam, "viewer");
    await teacher.addNote(sam);
    await teacher.put("/marks", markWrite(goal));
    await teacher.put("/day-comments", commentWrite(chart));
    await teacher.put("/day-statuses", statusWrite(sam));

    await deleteUser(school.db, teacher.email);

    expect(await school.everythingStored()).not.toContain(sam.id);
  });

  test("is erased despite a recorder when already deleted", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const recorder = await school.newColleague(sam, "recorder");
    await recorder.addNote(sam);
    await teacher.delete(`/students/${sam.id}`);

    await deleteUser(school.db, teacher.email);

    expect(await school.everythingStored()).not.toContain(sam.id);
  });

  test("passes to whoever has been a recorder longest", async () => {
    const { teacher, sam } = await school.teacherWithStudent();
    const promotedViewer = await school.newColleague(sam, "viewer");
    const heir = await school.newColleague(sam, "recorder");
    await school.share(sam, promotedViewer, "recorder");
    await school.share(sam, heir, "recorder");

    await deleteUser(school.db, teacher.email);

    expect((await heir.get("/students")).body).toMatchObject([
      { id: sam.id, ownerId: heir.id, role: "owner" },
    ]);
  });

  test("keeps a colleague's records whole on passing", async () => {
    const { teacher, sam, chart, goal } = await school.teacherWithGoal();
    const heir = await school.newColleague(sam, "recorder");
    const note = await heir.addNote(sam);
    const mark = await heir.put("/marks", markWrite(goal));
    const comment = await heir.put("/day-comments", commentWrite(chart));

    await deleteUser(school.db, teacher.email);

    expect(await heir.changes(sam)).toMatchObject({
      notes: [note],
      goals: [goal],
      marks: [mark.body],
      dayComments: [comment.body],
    });
  });
});

test("a deleted user is signed out", async () => {
  const leaver = await school.newUser();

  await deleteUser(school.db, leaver.email);

  expect(await leaver.get("/me")).toMatchObject(refusedAs("unauthorized"));
});
