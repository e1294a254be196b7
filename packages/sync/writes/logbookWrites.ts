import type { LogbookWrites } from "../logbookTypes";
import { chartWrites } from "./chartWrites";
import { noteWrites } from "./noteWrites";
import { studentWrites } from "./studentWrites";
import { createWrite, type WriteOptions } from "./write";
import { requireSoundSchoolYear } from "./writeRules";

export function logbookWrites(
  options: WriteOptions & { newId(): string },
): LogbookWrites {
  const write = createWrite(options);
  return {
    ...studentWrites(write, options.newId),
    ...noteWrites(write, options.newId),
    ...chartWrites(write),
    changeSettings: (settings) =>
      write((context) => {
        requireSoundSchoolYear(settings, context);
        const record = { ...settings, ...context.stamp(context.user) };
        return { student: null, change: { kind: "settings", record } };
      }),
  };
}
