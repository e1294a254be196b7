import { type ReactNode, useState } from "react";

import { zodResolver } from "@hookform/resolvers/zod";
import { dayOf } from "@jotwren/domain/days";
import { LIMITS } from "@jotwren/domain/limits";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { useForm } from "react-hook-form";

import type { ScreenProps } from "../../navigation/routes";
import { useDiscardGuard } from "../../navigation/useDiscardGuard";
import { useScreenSubmission } from "../../navigation/useScreenSubmission";
import { useLogbook, usePorts, useStudentFile } from "../../state/contexts";
import { useSyncPolling } from "../../state/useSyncPolling";
import { Button } from "../common/Button";
import { FormField } from "../common/FormField";
import { FormScreen } from "../common/FormScreen";
import { changedChart, changedGoals } from "./chartChanges";
import {
  chartDraftSchema,
  type EditedChart,
  startChartDraft,
} from "./chartDraft";
import { GoalsEditor } from "./GoalsEditor";

export function ChartEditScreen({
  navigation,
  route,
}: ScreenProps<"ChartEdit">): ReactNode {
  const { studentId, chart: opened } = route.params;
  const logbook = useLogbook();
  const { newId, now } = usePorts();
  const submission = useScreenSubmission();
  const [defaultValues] = useState(() => startChartDraft(opened, newId));
  const form = useForm({
    resolver: zodResolver(chartDraftSchema),
    defaultValues,
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  const latest = useStudentFile(studentId)?.charts.find(
    ({ id }) => id === opened?.id,
  );
  useSyncPolling();

  async function save(edited: EditedChart): Promise<void> {
    const chart = changedChart(edited, { opened, latest });
    if (chart) await logbook.saveChart(studentId, chart);
    for (const goal of changedGoals(edited, { opened, latest }, dayOf(now()))) {
      await logbook.saveGoal(studentId, goal);
    }
    guard.release();
    if (opened) navigation.goBack();
    else navigation.replace("ChartWeek", { studentId, chartId: edited.id });
  }

  function archiveOrRestore(edited: EditedChart): Promise<void> {
    return save({ ...edited, archived: !edited.archived });
  }

  return (
    <FormScreen
      failure={submission.failure}
      actions={
        <Button
          label="Save"
          className="grow"
          onPress={() => submission.run(form.handleSubmit(save))}
        />
      }
    >
      <FormField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Such as Classroom goals"
        limit={LIMITS.chartTitle}
        autoFocus={!opened}
      />
      <FormField
        control={form.control}
        name="target"
        label="Weekly target (% of marks met)"
        inputMode="numeric"
        selectTextOnFocus
      />
      <GoalsEditor form={form} />
      {opened && (
        <Button
          label={opened.archived ? "Restore chart" : "Archive chart"}
          icon={opened.archived ? ArchiveRestore : Archive}
          look="outline"
          className="mt-3"
          onPress={() => submission.run(form.handleSubmit(archiveOrRestore))}
        />
      )}
    </FormScreen>
  );
}
