import type { Student } from "@jotwren/domain/student";

import { deletion } from "../change";
import type { LogbookWrites } from "../logbookTypes";
import type { Write } from "./write";
import { requireFile, requireFreeSlot, requireOwner } from "./writeRules";

export function studentWrites(
  write: Write,
  newId: () => string,
): Pick<LogbookWrites, "addStudent" | "renameStudent" | "deleteStudent"> {
  return {
    async addStudent(displayName) {
      const id = newId();
      await write((context) => {
        requireFreeSlot(context);
        const stamp = context.stamp();
        const record: Student = {
          id,
          displayName,
          ownerId: context.user.id,
          role: "owner",
          createdAt: stamp.updatedAt,
          ...stamp,
        };
        return { student: record, change: { kind: "students", record } };
      });
      return id;
    },

    renameStudent: (studentId, displayName) =>
      write((context) => {
        const file = requireFile(context, studentId);
        requireOwner(file);
        const { student } = file;
        const record = { ...student, displayName, ...context.stamp(student) };
        return {
          student,
          shown: student,
          change: { kind: "students", record },
        };
      }),

    deleteStudent: (studentId) =>
      write((context) => {
        const file = requireFile(context, studentId);
        requireOwner(file);
        const { student } = file;
        return {
          student,
          shown: student,
          change: deletion("students", studentId),
        };
      }),
  };
}
