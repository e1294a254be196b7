import type { StudentRecords } from "@jotwren/domain/changes";

export type RecordKind = keyof StudentRecords;
export type RecordOf = { [Kind in RecordKind]: StudentRecords[Kind][number] };
export type Records = { [Kind in RecordKind]: RecordOf[Kind][] };

const KEYS: { [Kind in RecordKind]: (record: RecordOf[Kind]) => string } = {
  notes: ({ id }) => id,
  charts: ({ id }) => id,
  goals: ({ id }) => id,
  marks: ({ goalId, date }) => `mark/${goalId}/${date}`,
  dayComments: ({ chartId, date, authorId }) =>
    `comment/${chartId}/${date}/${authorId}`,
  dayStatuses: ({ studentId, date }) => `status/${studentId}/${date}`,
};

/** What all versions of one record have in common. A record with an id is known by it. */
export function recordKey<Kind extends RecordKind>(
  kind: Kind,
  record: RecordOf[Kind],
): string {
  return KEYS[kind](record);
}

export function recordsByKind(
  list: <Kind extends RecordKind>(kind: Kind) => RecordOf[Kind][],
): Records {
  return {
    notes: list("notes"),
    charts: list("charts"),
    goals: list("goals"),
    marks: list("marks"),
    dayComments: list("dayComments"),
    dayStatuses: list("dayStatuses"),
  };
}
