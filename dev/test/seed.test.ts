import { addUser } from "@jotwren/backend/admin/accounts";
import { createTestDatabase } from "@jotwren/backend/test/testDatabase";
import type { Database } from "@jotwren/database/connect";
import { users } from "@jotwren/database/schema/accounts";
import { students } from "@jotwren/database/schema/students";
import { expect, onTestFinished, test } from "vitest";

import { COUNSELOR, TEACHER } from "../logins";
import { seededLogins, seedIfEmpty } from "../seed";

async function emptyDatabase() {
  const { db, drop } = await createTestDatabase();
  onTestFinished(drop);
  return db;
}

function rolesHeld(db: Database) {
  return db.$client`
    select email, role, count(*)::int as students
    from access join users on users.id = user_id
    group by email, role order by role`;
}

test("the teacher shares part of a class of 28 with the counselor", async () => {
  const db = await emptyDatabase();

  await seedIfEmpty(db);

  expect(await rolesHeld(db)).toEqual([
    { email: TEACHER.email, role: "owner", students: 28 },
    { email: COUNSELOR.email, role: "recorder", students: 4 },
    { email: COUNSELOR.email, role: "viewer", students: 1 },
  ]);
});

test("the charts have six weeks of marks", async () => {
  const db = await emptyDatabase();

  await seedIfEmpty(db);

  const weeks =
    await db.$client`select distinct date_trunc('week', date) from marks`;
  expect(weeks.length).toBeGreaterThanOrEqual(6);
});

test("seeding again adds nothing", async () => {
  const db = await emptyDatabase();
  await seedIfEmpty(db);

  await seedIfEmpty(db);

  expect(await db.$count(students)).toBe(28);
});

test("a database with an account of its own gets no test logins", async () => {
  const db = await emptyDatabase();
  await addUser(db, { ...TEACHER, email: "real@school.example" });

  await seedIfEmpty(db);

  expect(await seededLogins(db)).toEqual([]);
});

test("a seed that fails halfway leaves nothing behind", async () => {
  const db = await emptyDatabase();
  await db.$client`alter table users alter student_limit set default 1`;

  await expect(seedIfEmpty(db)).rejects.toThrow("Student limit reached");

  expect(await db.$count(users)).toBe(0);
});
