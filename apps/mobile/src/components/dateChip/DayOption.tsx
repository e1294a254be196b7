import type { ReactNode } from "react";

import type { Day } from "@jotwren/domain/days";
import { Pressable } from "react-native";

import type { ColorName } from "../../theme/palette";
import { monthAndDay, spokenDay, weekdayName } from "../../words/dates";
import { SLOT_TEXT_SCALE, Text } from "../common/Text";

const LOOKS = {
  open: { box: "border-sunken bg-sunken", name: "ink", date: "muted" },
  chosen: {
    box: "border-primary bg-primary",
    name: "onPrimary",
    date: "onPrimary",
  },
  disabled: {
    box: "border-line bg-transparent",
    name: "disabled",
    date: "disabled",
  },
} satisfies Record<string, { box: string; name: ColorName; date: ColorName }>;

type Props = {
  day: Day;
  name?: string;
  chosen: boolean;
  disabled: boolean;
  onPress(): void;
};

export function DayOption({
  day,
  name,
  chosen,
  disabled,
  onPress,
}: Props): ReactNode {
  const enabledLook = chosen ? LOOKS.chosen : LOOKS.open;
  const look = disabled ? LOOKS.disabled : enabledLook;
  return (
    <Pressable
      role="button"
      aria-label={name ?? spokenDay(day)}
      aria-selected={chosen}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-14 flex-1 items-center justify-center rounded-xl border active:opacity-60 ${look.box}`}
    >
      <Text
        variant="strong"
        color={look.name}
        maxFontSizeMultiplier={SLOT_TEXT_SCALE}
      >
        {name ?? weekdayName(day)}
      </Text>
      <Text
        variant="tiny"
        color={look.date}
        maxFontSizeMultiplier={SLOT_TEXT_SCALE}
      >
        {monthAndDay(day)}
      </Text>
    </Pressable>
  );
}
