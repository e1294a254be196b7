import { type ReactNode, useState } from "react";

import type { Day, DayRange } from "@jotwren/domain/days";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { usePorts } from "../../state/contexts";
import { dateWithYear } from "../../words/dates";
import { IconButton } from "../common/IconButton";
import { LinkRow } from "../common/LinkRow";

type Props = {
  label: string;
  day: Day | null;
  /** Where the calendar opens while no day is set. */
  suggestion: Day;
  range: Partial<DayRange>;
  onChange(day: Day | null): void;
};

export function DaySetting({
  label,
  day,
  suggestion,
  range,
  onChange,
}: Props): ReactNode {
  const { DayPicker } = usePorts();
  const [picking, setPicking] = useState(false);

  function pick(picked: Day): void {
    setPicking(false);
    onChange(picked);
  }

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <LinkRow
          title={label}
          value={day ? dateWithYear(day) : "Not set"}
          onPress={() => setPicking(true)}
        />
      </View>
      {day && (
        <View className="border-l border-line px-1">
          <IconButton
            icon={X}
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => onChange(null)}
          />
        </View>
      )}
      {picking && (
        <DayPicker
          value={day ?? suggestion}
          range={range}
          onPick={pick}
          onDismiss={() => setPicking(false)}
        />
      )}
    </View>
  );
}
