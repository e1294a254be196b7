import { type ReactNode, useState } from "react";

import type { Day } from "@jotwren/domain/days";
import Calendar from "lucide-react-native/icons/calendar";

import { useToday } from "../../state/useToday";
import { nearbyDayName, shortDay } from "../../words/dates";
import { Chip } from "../common/Chip";
import { Sheet } from "../common/Sheet";
import { DayChoices } from "./DayChoices";

/** A null day means today, whichever day that is by the time of saving. */
type Props = { day: Day | null; onChange(day: Day | null): void };

export function DateChip({ day, onChange }: Props): ReactNode {
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const shown = day ?? today;
  const label = nearbyDayName(shown, today) ?? shortDay(shown);

  return (
    <>
      <Chip
        icon={Calendar}
        label={label}
        aria-label={`Date: ${label}`}
        tone={shown === today ? "plain" : "accent"}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title="Which day?" onClosed={() => setChoosing(false)}>
          <DayChoices
            chosen={shown}
            onChoose={(choice) => onChange(choice === today ? null : choice)}
          />
        </Sheet>
      )}
    </>
  );
}
