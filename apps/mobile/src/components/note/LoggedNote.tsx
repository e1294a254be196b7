import type { ReactNode } from "react";

import type { Note } from "@jotwren/domain/note";
import type { Shown } from "@jotwren/sync/logbookTypes";
import { View } from "react-native";

import { joinParts } from "../../words/phrases";
import { Button } from "../common/Button";
import { Byline } from "../common/Byline";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { INTENSITY_LABELS, KIND_LOOKS } from "./kinds";

export function LoggedNote({
  note,
  onEdit,
}: {
  note: Shown<Note>;
  onEdit?: () => void;
}): ReactNode {
  const { icon, label, color } = KIND_LOOKS[note.kind];
  return (
    <Card className="gap-1.5 px-4 py-3">
      <View className="flex-row items-center gap-1.5 pr-12">
        <Icon glyph={icon} color={color} size={18} />
        <Text variant="label" color={color} className="flex-1">
          {label}
        </Text>
      </View>
      {note.text !== "" && <Text selectable>{note.text}</Text>}
      {note.intensity && (
        <View className="gap-1 rounded-xl bg-sunken p-3">
          <Text variant="label">
            Tough moment · {INTENSITY_LABELS[note.intensity]} intensity
          </Text>
          {note.before && <Text selectable>Before: {note.before}</Text>}
          {note.after && <Text selectable>After: {note.after}</Text>}
        </View>
      )}
      <Byline record={note} />
      {onEdit && (
        <Button
          label="Edit"
          spokenName={joinParts([`Edit ${label}`, note.text], ": ")}
          look="link"
          className="absolute right-2 top-0"
          onPress={onEdit}
        />
      )}
    </Card>
  );
}
