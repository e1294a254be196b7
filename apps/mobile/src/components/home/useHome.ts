import { useCallback, useEffect, useMemo, useState } from "react";

import { type Day, dayOf } from "@jotwren/domain/days";
import { noteContentSchema } from "@jotwren/domain/note";
import { foldName } from "@jotwren/domain/text";
import type { StudentFile } from "@jotwren/sync/logbookTypes";
import { useNavigation } from "@react-navigation/native";

import type { NamedStudent } from "../../navigation/routes";
import { useLogbookState, usePorts } from "../../state/contexts";
import { useToastFailure } from "../../state/failures";
import { useLogNote } from "../note/useLogNote";
import type { TileActions } from "./StudentTile";

export type Home = TileActions & {
  classSize: number;
  /** The students whose names match the filter. */
  files: StudentFile[];
  /** Null while the filter is closed. */
  filter: string | null;
  setFilter(filter: string | null): void;
  /** The day that notes are logged for. Null means today. */
  day: Day | null;
  setDay(day: Day | null): void;
};

export function useHome(): Home {
  const navigation = useNavigation();
  const { now, watchForeground, lightHaptic } = usePorts();
  const allFiles = useLogbookState((state) => state.files);
  const logNote = useLogNote();
  const toastFailure = useToastFailure();
  const [filter, setFilter] = useState<string | null>(null);
  const [day, setDay] = useState<Day | null>(null);

  // A date left over from earlier would silently back-date the next notes.
  useEffect(() => watchForeground(() => setDay(null)), [watchForeground]);

  const files = useMemo(() => {
    if (!filter) return allFiles;
    const wanted = foldName(filter);
    return allFiles.filter((file) =>
      foldName(file.student.displayName).includes(wanted),
    );
  }, [allFiles, filter]);

  const onOpen = useCallback(
    (student: NamedStudent) => {
      navigation.navigate("QuickNote", { student, day });
      setFilter(null);
    },
    [navigation, day],
  );

  const onWin = useCallback(
    (student: NamedStudent) => {
      const win = noteContentSchema.parse({
        kind: "win",
        text: "",
        date: day ?? dayOf(now()),
      });
      logNote(student, win).then(lightHaptic, toastFailure);
    },
    [logNote, day, now, lightHaptic, toastFailure],
  );

  return {
    classSize: allFiles.length,
    files,
    filter,
    setFilter,
    day,
    setDay,
    onOpen,
    onWin,
  };
}
