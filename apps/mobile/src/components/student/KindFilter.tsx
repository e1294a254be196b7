import type { ReactNode } from "react";

import { NOTE_KINDS, type NoteKind } from "@jotwren/domain/note";
import { View } from "react-native";

import { Chip } from "../common/Chip";
import { KIND_LOOKS } from "../note/kinds";

const OPTIONS = [
  { value: null, label: "All", icon: undefined },
  ...NOTE_KINDS.map((value) => ({ value, ...KIND_LOOKS[value] })),
];

type Props = { kind: NoteKind | null; onChange(kind: NoteKind | null): void };

export function KindFilter({ kind, onChange }: Props): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label="Show notes"
      className="flex-row flex-wrap gap-1.5 px-4"
    >
      {OPTIONS.map(({ value, label, icon }) => (
        <Chip
          key={label}
          role="radio"
          aria-checked={value === kind}
          label={label}
          icon={icon}
          tone={value === kind ? "chosen" : "plain"}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
