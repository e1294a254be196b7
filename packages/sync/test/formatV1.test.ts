import { expect, test } from "vitest";

import { dayCommentsIn, dayStatusesIn, marksIn, notesIn } from "../studentFile";
import { newPhone, school } from "./classroom";
// What a phone stored under format v1. Never regenerate it: every later release must still open it.
import storedValues from "./formatV1.json";
import { ALL_DAYS } from "./phone";

async function phoneFromV1() {
  const phone = await newPhone(school().api);
  phone.goOffline();
  phone.keychain.tokens = { accessToken: "access", refreshToken: "refresh" };
  for (const [key, value] of Object.entries(storedValues)) {
    phone.storage.values.set(key, JSON.stringify(value));
  }
  await phone.restart();
  return phone;
}

test("a v1 roster opens", async () => {
  const phone = await phoneFromV1();

  expect(phone.names()).toEqual(["Élodie", "Kai", "Sam"]);
});

test("a v1 queue opens with every kind of change, in order", async () => {
  const phone = await phoneFromV1();

  expect(phone.unsent().map(({ title, text }) => text || title)).toEqual([
    "Refused",
    "Waiting",
    "Deleted note",
    "Deleted student",
    "Élodie",
    "Daily goals",
    "Raises a hand",
    "Met: Stays on task",
    "Waiting comment",
    "No school",
    "Settings",
  ]);
});

test.each([
  [
    "notes",
    notesIn,
    [{ text: "Waiting" }, { text: "Synced last month", before: "Recess" }],
  ],
  ["marks", marksIn, [{ value: "notMet" }, { value: "met" }]],
  [
    "comments",
    dayCommentsIn,
    [{ text: "Synced comment" }, { text: "Waiting comment" }],
  ],
  ["days away", dayStatusesIn, [{ status: "absent" }, { status: "noSchool" }]],
])("v1 %s open", async (_, read, records) => {
  const phone = await phoneFromV1();
  const sam = phone.state().files.at(-1).student;

  await phone.openStudent(sam);

  expect(read(phone.file(sam), ALL_DAYS)).toMatchObject(records);
});
