import type { ReactNode } from "react";

import { View } from "react-native";

import { initialsOf } from "../../words/initials";
import { Text } from "./Text";

const TINTS = [
  "bg-avatar1",
  "bg-avatar2",
  "bg-avatar3",
  "bg-avatar4",
  "bg-avatar5",
  "bg-avatar6",
  "bg-avatar7",
];

/** A name has the same tint on every phone, so that a thumb learns where to go. */
function tintOf(name: string): string | undefined {
  const sum = [...name].reduce(
    (total, letter) => total + letter.charCodeAt(0),
    0,
  );
  return TINTS[sum % TINTS.length];
}

export function Avatar({
  name,
  large = false,
}: {
  name: string;
  large?: boolean;
}): ReactNode {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${tintOf(name)} ${large ? "h-14 w-14" : "h-10 w-10"}`}
    >
      <Text variant={large ? "heading" : "label"} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
