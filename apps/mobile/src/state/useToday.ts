import { useCallback, useMemo, useSyncExternalStore } from "react";

import {
  type Day,
  type DayRange,
  dayOf,
  loggableDays,
} from "@jotwren/domain/days";

import { useLogbookState, usePorts } from "./contexts";

const MIDNIGHT_CHECK_MS = 60_000;

/** For drawing. A save works out its own "today", since a screen can stay open overnight. */
export function useToday(): Day {
  const { now, watchForeground } = usePorts();
  const subscribe = useCallback(
    (recheck: () => void) => {
      const timer = setInterval(recheck, MIDNIGHT_CHECK_MS);
      const unwatch = watchForeground(recheck);
      return () => {
        clearInterval(timer);
        unwatch();
      };
    },
    [watchForeground],
  );
  return useSyncExternalStore(subscribe, () => dayOf(now()));
}

export function useLoggableDays(): DayRange {
  const today = useToday();
  const start = useLogbookState((state) => state.user.schoolYearStart);
  return useMemo(() => loggableDays(start, today), [start, today]);
}
