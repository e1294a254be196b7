import { useMemo, useState } from "react";

import { type Day, isWithin, mondayOf } from "@jotwren/domain/days";

import { useLoggableDays } from "../../state/useToday";

export type WeekChoice = {
  monday: Day;
  thisMonday: Day;
  /** Weeks run from the earliest allowed one to this one. */
  canShow(monday: Day): boolean;
  /** Does nothing for a week that cannot be shown. */
  show(monday: Day): void;
};

export function useWeekChoice(): WeekChoice {
  const loggable = useLoggableDays();
  // Null follows the calendar, so a chart left open over the weekend moves on to the new week.
  const [chosen, setChosen] = useState<Day | null>(null);

  return useMemo(() => {
    const thisMonday = mondayOf(loggable.to);
    const mondays = { from: mondayOf(loggable.from), to: thisMonday };
    const canShow = (monday: Day): boolean => isWithin(monday, mondays);
    return {
      monday: chosen !== null && canShow(chosen) ? chosen : thisMonday,
      thisMonday,
      canShow,
      show(monday) {
        if (canShow(monday)) setChosen(monday === thisMonday ? null : monday);
      },
    };
  }, [chosen, loggable]);
}
