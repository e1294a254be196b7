import type { Day } from "@jotwren/domain/days";
import type { Note } from "@jotwren/domain/note";
import type { Student } from "@jotwren/domain/student";
import type { Shown, ShownChart } from "@jotwren/sync/logbookTypes";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type NamedStudent = Pick<Student, "id" | "displayName">;

// A form takes its record as it stood on opening, so that a download never disturbs typing.
export type Routes = {
  Home: undefined;
  /** A null day means today, as it is when the note is sent. */
  QuickNote: { student: NamedStudent; day: Day | null };
  NoteEdit: { note: Shown<Note> };
  StudentDetail: { studentId: string };
  StudentEdit: { student?: NamedStudent };
  ChartWeek: { studentId: string; chartId: string };
  ChartEdit: { studentId: string; chart?: ShownChart };
  Settings: undefined;
  ChangePassword: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
