import type { MarkValue } from "./dayRecords";

/** A blank is not a miss, so it is in neither count. */
export type Tally = { met: number; marked: number };

export function tallyOf(values: (MarkValue | null)[]): Tally {
  return {
    met: values.filter((value) => value === "met").length,
    marked: values.filter((value) => value !== null).length,
  };
}

/** Rounded half up. Null without marks, which is not the same as 0%. */
export function percentMet({ met, marked }: Tally): number | null {
  return marked === 0 ? null : Math.round((100 * met) / marked);
}

/** Compares the percent that is shown, so that "80%" never reads as short of 80%. */
export function reachesTarget(tally: Tally, target: number): boolean {
  const percent = percentMet(tally);
  return percent !== null && percent >= target;
}
