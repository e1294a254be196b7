import { memo, type ReactNode } from "react";

import type { Note } from "@jotwren/domain/note";
import type { Shown } from "@jotwren/sync/logbookTypes";
import { useNavigation } from "@react-navigation/native";
import isEqual from "fast-deep-equal";
import { View } from "react-native";

import { useLogbookState } from "../../state/contexts";
import { Text } from "../common/Text";
import { LoggedNote } from "../note/LoggedNote";

/** The first note of each day carries that day's heading. */
type Props = { note: Shown<Note>; heading: string | null };

export const TimelineNote = memo(function TimelineNote({
  note,
  heading,
}: Props): ReactNode {
  const navigation = useNavigation();
  const own = useLogbookState((state) => state.user.id === note.authorId);
  return (
    <View className="gap-2 px-4 pb-2">
      {heading && (
        <Text role="heading" variant="label" color="muted" className="pt-3">
          {heading}
        </Text>
      )}
      <LoggedNote
        note={note}
        onEdit={
          own ? () => navigation.navigate("NoteEdit", { note }) : undefined
        }
      />
    </View>
  );
}, isEqual);
