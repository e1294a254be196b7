import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 400;

/**
 * False for a moment after mounting, and after each change of `place`. A control that has just
 * moved under a finger must not take the second half of a double tap.
 */
export function useSettled(place = 0): boolean {
  const [settledPlace, setSettledPlace] = useState<number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledPlace(place), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [place]);
  return settledPlace === place;
}
