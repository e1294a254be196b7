import type { Day } from "@jotwren/domain/days";
import type {
  ChartContent,
  GoalContent,
  ShownChart,
} from "@jotwren/sync/logbookTypes";

import type { EditedChart } from "./chartDraft";

/** The chart when the form opened, and now. A colleague may have changed it in between. */
export type ChartVersions = { opened?: ShownChart; latest?: ShownChart };

/** Lays only the fields that the user changed over the latest record. Null if they changed none. */
function withChanges<Fields extends Record<string, unknown>>(
  edited: Fields,
  opened?: Fields,
  latest = opened,
): Fields | null {
  const changes = Object.entries(edited).filter(
    ([name, value]) => value !== opened?.[name],
  );
  if (changes.length === 0) return null;
  return { ...edited, ...latest, ...Object.fromEntries(changes) };
}

export function changedChart(
  { goals: _, ...edited }: EditedChart,
  { opened, latest }: ChartVersions,
): ChartContent | null {
  return withChanges(edited, opened, latest);
}

export function changedGoals(
  edited: EditedChart,
  versions: ChartVersions,
  today: Day,
): GoalContent[] {
  const moved = versions.opened?.goals.some(
    (goal, place) => goal.id !== edited.goals[place]?.id,
  );

  return edited.goals.flatMap(({ id, label, archived }, place) => {
    const opened = versions.opened?.goals.find((goal) => goal.id === id);
    const latest = versions.latest?.goals.find((goal) => goal.id === id);
    const order = opened && !moved ? opened.order : place;
    const fields = { id, label, archived, order };
    const goal = withChanges<typeof fields>(fields, opened, latest);
    if (!goal) return [];
    return {
      ...goal,
      chartId: edited.id,
      addedOn: latest?.addedOn ?? today,
      archivedOn: goal.archived ? (latest?.archivedOn ?? today) : null,
    };
  });
}
