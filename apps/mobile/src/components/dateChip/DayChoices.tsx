import { type ReactNode, useState } from "react";

import { useBottomSheet } from "@gorhom/bottom-sheet";
import {
  type Day,
  isWithin,
  mondayOf,
  schoolDaysOf,
  shiftDay,
} from "@jotwren/domain/days";
import Calendar from "lucide-react-native/icons/calendar";
import { View } from "react-native";

import { usePorts } from "../../state/contexts";
import { useLoggableDays } from "../../state/useToday";
import { Button } from "../common/Button";
import { TitledGroup } from "../common/TitledGroup";
import { DayOption } from "./DayOption";

export function DayChoices({
  chosen,
  onChoose,
}: {
  chosen: Day;
  onChoose(day: Day): void;
}): ReactNode {
  const { DayPicker } = usePorts();
  const { forceClose } = useBottomSheet();
  const loggable = useLoggableDays();
  const [calendarOpen, setCalendarOpen] = useState(false);
  const today = loggable.to;
  const thisMonday = mondayOf(today);

  function choose(day: Day): void {
    setCalendarOpen(false);
    onChoose(day);
    forceClose();
  }

  function option(day: Day, name?: string): ReactNode {
    return (
      <DayOption
        key={day}
        day={day}
        name={name}
        chosen={day === chosen}
        disabled={!isWithin(day, loggable)}
        onPress={() => choose(day)}
      />
    );
  }

  function week(monday: Day): ReactNode {
    return (
      <View className="flex-row gap-1.5">
        {schoolDaysOf(monday).map((day) => option(day))}
      </View>
    );
  }

  return (
    <View className="gap-4">
      <View className="flex-row gap-1.5">
        {option(today, "Today")}
        {option(shiftDay(today, -1), "Yesterday")}
      </View>
      <TitledGroup title="This week">{week(thisMonday)}</TitledGroup>
      <TitledGroup title="Last week">
        {week(shiftDay(thisMonday, -7))}
      </TitledGroup>
      <Button
        label="Open the calendar"
        icon={Calendar}
        look="outline"
        onPress={() => setCalendarOpen(true)}
      />
      {calendarOpen && (
        <DayPicker
          value={isWithin(chosen, loggable) ? chosen : today}
          range={loggable}
          onPick={choose}
          onDismiss={() => setCalendarOpen(false)}
        />
      )}
    </View>
  );
}
