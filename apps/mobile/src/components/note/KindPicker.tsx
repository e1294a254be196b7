import type { ReactNode } from "react";

import { NOTE_KINDS, type NoteKind } from "@jotwren/domain/note";
import { Pressable, View } from "react-native";

import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { KIND_LOOKS } from "./kinds";

export function KindPicker({
  value,
  onChange,
}: {
  value: NoteKind;
  onChange(kind: NoteKind): void;
}): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label="Kind of note"
      className="flex-row flex-wrap gap-1.5"
    >
      {NOTE_KINDS.map((kind) => {
        const { label, icon, color, box } = KIND_LOOKS[kind];
        const chosen = kind === value;
        return (
          <Pressable
            key={kind}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            onPress={() => onChange(kind)}
            className={`min-w-16 grow items-center gap-1 rounded-xl border-[1.5px] px-1.5 py-2 active:opacity-60 ${chosen ? box : "border-line bg-surface"}`}
          >
            <Icon glyph={icon} color={color} />
            <Text variant="label" color={chosen ? color : "ink"}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
