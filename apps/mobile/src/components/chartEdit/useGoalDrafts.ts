import { useState } from "react";

import { type UseFormReturn, useFieldArray } from "react-hook-form";

import { usePorts } from "../../state/contexts";
import { useSettled } from "../../state/useSettled";
import {
  blankGoal,
  type ChartDraft,
  type EditedChart,
  type GoalDraft,
} from "./chartDraft";

export type ChartForm = UseFormReturn<ChartDraft, unknown, EditedChart>;

/** `index` is its position in the form, where archived goals keep theirs. */
type GoalEntry = GoalDraft & { key: string; index: number; justAdded: boolean };

type GoalDrafts = {
  active: GoalEntry[];
  archived: GoalEntry[];
  add(): void;
  remove(index: number): void;
  setArchived(index: number, archived: boolean): Promise<void>;
  /** Takes places among the active goals. */
  swap(place: number, otherPlace: number): void;
};

export function useGoalDrafts(form: ChartForm): GoalDrafts {
  const { newId } = usePorts();
  const list = useFieldArray({
    control: form.control,
    name: "goals",
    keyName: "key",
  });
  const [addedId, setAddedId] = useState<string>();
  const entries = list.fields.map((goal, index) => ({
    ...goal,
    index,
    justAdded: goal.id === addedId,
  }));
  const active = entries.filter((goal) => !goal.archived);
  // Taking a goal out moves the next one's button under the finger.
  const settled = useSettled(active.length);

  return {
    active,
    archived: entries.filter((goal) => goal.archived),
    add() {
      const goal = blankGoal(newId());
      setAddedId(goal.id);
      // The form would focus the field before Android has attached it, and no keyboard would open.
      list.append(goal, { shouldFocus: false });
    },
    remove(index) {
      if (settled) list.remove(index);
    },
    async setArchived(index, archived) {
      if (!settled) return;
      // An archived goal has no field, so a bad label must be mended first or it would block Save unseen.
      if (archived && !(await form.trigger(`goals.${index}.label`))) return;
      list.update(index, { ...form.getValues(`goals.${index}`), archived });
    },
    swap(place, otherPlace) {
      const goal = active[place];
      const other = active[otherPlace];
      if (goal && other) list.swap(goal.index, other.index);
    },
  };
}
