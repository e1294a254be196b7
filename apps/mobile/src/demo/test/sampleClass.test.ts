import { changesSchema } from "@jotwren/domain/changes";
import { dayOf, mondayOf, schoolDaysOf } from "@jotwren/domain/days";
import { studentSchema } from "@jotwren/domain/student";
import { z } from "zod";

import { sampleClass } from "../sampleClass";

const classSchema = z.array(
  z.object({
    student: studentSchema,
    records: changesSchema.omit({ upTo: true, more: true, deletedNotes: true }),
  }),
);

function classAt(now: Date) {
  let count = 0;
  const newId = () =>
    `00000000-0000-4000-8000-${String(++count).padStart(12, "0")}`;
  return sampleClass({
    teacher: { id: newId(), displayName: "Ms. Lee" },
    colleague: { id: newId(), displayName: "Mr. Diaz" },
    now,
    newId,
  });
}

function entriesAt(now: Date) {
  return classAt(now).flatMap(({ records }) => [
    ...records.notes,
    ...records.marks,
    ...records.dayComments,
    ...records.dayStatuses,
  ]);
}

describe.each([
  ["just after midnight on a Monday", new Date("2026-10-05T00:01")],
  ["on a Wednesday afternoon", new Date("2026-10-07T15:30")],
  ["on a Saturday", new Date("2026-10-10T09:00")],
  ["on the Sunday when the clocks change", new Date("2026-11-01T23:30")],
  ["on New Year's Day", new Date("2027-01-01T08:00")],
])("opened %s", (_moment, now) => {
  test("the sample class is valid", () => {
    const files = classAt(now);

    expect(classSchema.parse(files)).toEqual(files);
  });

  test("nothing lies in the future", () => {
    const ahead = entriesAt(now).filter(
      ({ date, updatedAt }) =>
        date > dayOf(now) || updatedAt > now.toISOString(),
    );

    expect(ahead).toEqual([]);
  });

  test("nothing falls on a weekend", () => {
    const onWeekends = entriesAt(now).filter(
      ({ date }) => !schoolDaysOf(mondayOf(date)).includes(date),
    );

    expect(onWeekends).toEqual([]);
  });

  test("its records cover 30 school days", () => {
    const days = new Set(entriesAt(now).map(({ date }) => date));

    expect(days.size).toBe(30);
  });
});
