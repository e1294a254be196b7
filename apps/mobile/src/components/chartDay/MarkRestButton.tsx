import type { ReactNode } from "react";

import { useBottomSheet } from "@gorhom/bottom-sheet";
import type { MarkValue } from "@jotwren/domain/chart/dayRecords";
import { type Day, onlyDay } from "@jotwren/domain/days";
import type { StudentFile } from "@jotwren/sync/logbookTypes";
import { marksIn } from "@jotwren/sync/studentFile";
import CheckCheck from "lucide-react-native/icons/check-check";

import { useLogbook, usePorts } from "../../state/contexts";
import { useShowToast } from "../../state/toasts";
import { useSubmission } from "../../state/useSubmission";
import { countOf } from "../../words/phrases";
import { findMark, type OpenChart } from "../chart/shownWeek";
import { Button } from "../common/Button";
import { FieldError } from "../common/FieldError";

/** Marks the day's blank cells met, as if each were tapped, with one Undo. */
export function MarkRestButton({
  open: { file, chart },
  date,
}: {
  open: OpenChart;
  date: Day;
}): ReactNode {
  const logbook = useLogbook();
  const { lightHaptic } = usePorts();
  const { forceClose } = useBottomSheet();
  const showToast = useShowToast();
  const submission = useSubmission();
  const active = chart.goals
    .filter((goal) => !goal.archived)
    .map((goal) => goal.id);
  const blank = active.filter((goalId) => valueIn(file, goalId, date) === null);

  function mark(goalIds: string[], value: MarkValue | null): Promise<unknown> {
    return Promise.all(
      goalIds.map((goalId) =>
        logbook.setMark(chart.studentId, {
          chartId: chart.id,
          goalId,
          date,
          value,
        }),
      ),
    );
  }

  // A cell that was tapped in the meantime keeps what that tap made it.
  async function undo(): Promise<void> {
    const latest = logbook.store
      .getState()
      .files.find(({ student }) => student.id === chart.studentId);
    if (!latest) return;
    await mark(
      blank.filter((goalId) => valueIn(latest, goalId, date) === "met"),
      null,
    );
  }

  async function markMet(): Promise<void> {
    await mark(blank, "met");
    lightHaptic();
    showToast({
      icon: CheckCheck,
      message: `${countOf(blank.length, "goal")} marked met`,
      undo,
    });
    forceClose();
  }

  if (blank.length === 0) return null;
  return (
    <>
      <Button
        label={labelFor(blank.length, active.length)}
        icon={CheckCheck}
        onPress={() => submission.run(markMet)}
      />
      <FieldError message={submission.failure} />
    </>
  );
}

function valueIn(
  file: StudentFile,
  goalId: string,
  date: Day,
): MarkValue | null {
  return findMark(marksIn(file, onlyDay(date)), goalId, date)?.value ?? null;
}

function labelFor(blank: number, total: number): string {
  if (blank < total) return `Mark the other ${blank} met`;
  return total === 1 ? "Mark it met" : `Mark all ${total} met`;
}
