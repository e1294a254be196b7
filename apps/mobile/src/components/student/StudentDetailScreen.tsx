import { type ReactNode, useMemo, useState } from "react";

import type { NoteKind } from "@jotwren/domain/note";
import type { StudentFile } from "@jotwren/sync/logbookTypes";
import { notesIn } from "@jotwren/sync/studentFile";
import { FlatList, View } from "react-native";

import type { ScreenProps } from "../../navigation/routes";
import { useToday } from "../../state/useToday";
import { dayHeading, nearbyDayName } from "../../words/dates";
import { AwaitingDownload } from "../common/AwaitingDownload";
import { Screen, useScrollEndPadding } from "../common/Screen";
import { Text } from "../common/Text";
import { usePullToSync } from "../common/usePullToSync";
import { KIND_LOOKS } from "../note/kinds";
import { KindFilter } from "./KindFilter";
import { StudentGate } from "./StudentGate";
import { StudentOverview } from "./StudentOverview";
import { TimelineNote } from "./TimelineNote";

export function StudentDetailScreen({
  route,
}: ScreenProps<"StudentDetail">): ReactNode {
  return (
    <Screen>
      <StudentGate studentId={route.params.studentId}>
        {(file) => <Timeline file={file} />}
      </StudentGate>
    </Screen>
  );
}

function Timeline({ file }: { file: StudentFile }): ReactNode {
  const today = useToday();
  const [kind, setKind] = useState<NoteKind | null>(null);
  const allNotes = useMemo(() => notesIn(file), [file]);
  const notes =
    kind === null ? allNotes : allNotes.filter((note) => note.kind === kind);

  const header = (
    <View className="gap-5 pb-1 pt-2">
      <StudentOverview file={file} />
      <View className="gap-2">
        <Text role="heading" variant="heading" className="px-4">
          Notes
        </Text>
        {allNotes.length > 0 && <KindFilter kind={kind} onChange={setKind} />}
        {file.downloaded && notes.length === 0 && (
          <Text color="muted" className="px-4 pt-1">
            {kind && allNotes.length > 0
              ? `No ${KIND_LOOKS[kind].label} notes yet.`
              : "No notes yet. Go back to write the first."}
          </Text>
        )}
      </View>
    </View>
  );

  return (
    <FlatList
      data={notes}
      keyExtractor={(note) => note.id}
      renderItem={({ item: note, index }) => {
        const startsDay = notes[index - 1]?.date !== note.date;
        const heading =
          nearbyDayName(note.date, today) ?? dayHeading(note.date, today);
        return (
          <TimelineNote note={note} heading={startsDay ? heading : null} />
        );
      }}
      ListHeaderComponent={header}
      ListFooterComponent={
        file.downloaded ? null : (
          <AwaitingDownload what="earlier notes and charts" />
        )
      }
      refreshControl={usePullToSync()}
      windowSize={7}
      contentContainerStyle={{ paddingBottom: useScrollEndPadding() }}
    />
  );
}
