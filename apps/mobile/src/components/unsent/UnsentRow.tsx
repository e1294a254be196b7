import type { ReactNode } from "react";

import type { UnsentChange } from "@jotwren/sync/logbookTypes";
import { View } from "react-native";

import { useLogbook, usePorts } from "../../state/contexts";
import { useSubmission } from "../../state/useSubmission";
import { shortDay } from "../../words/dates";
import { countOf, joinParts } from "../../words/phrases";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { FieldError } from "../common/FieldError";
import { Text } from "../common/Text";

export function UnsentRow({ change }: { change: UnsentChange }): ReactNode {
  return (
    <Card className="gap-1 p-3">
      <Text variant="strong">
        {change.student?.displayName ?? "Your account"}
      </Text>
      <Text variant="caption" color="muted">
        {joinParts([
          change.title,
          change.date && shortDay(change.date),
          change.failure === null && "Waiting",
        ])}
      </Text>
      {change.text !== "" && <Text selectable>{change.text}</Text>}
      {change.failure !== null && <FailureActions change={change} />}
    </Card>
  );
}

function FailureActions({ change }: { change: UnsentChange }): ReactNode {
  const logbook = useLogbook();
  const { confirm } = usePorts();
  const submission = useSubmission();
  const subject = joinParts(
    [change.title, change.student?.displayName],
    " for ",
  );

  async function askThenDiscard(): Promise<void> {
    const dependents = logbook.countDependents(change.id);
    const others =
      dependents > 0
        ? `, along with ${countOf(dependents, "change")} waiting for it`
        : "";
    const confirmed = await confirm({
      title: "Discard this change?",
      message: `It will be gone for good${others}.`,
      confirmLabel: "Discard",
      destructive: true,
    });
    if (confirmed) await logbook.discard(change.id);
  }

  return (
    <View className="gap-2 pt-1">
      <Text variant="label" color="danger">
        {change.failure}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Retry"
          spokenName={`Retry ${subject}`}
          className="grow"
          onPress={() => submission.run(() => logbook.retry(change.id))}
        />
        <Button
          label="Discard"
          spokenName={`Discard ${subject}`}
          look="destructive"
          className="grow"
          onPress={() => submission.run(askThenDiscard)}
        />
      </View>
      <FieldError message={submission.failure} />
    </View>
  );
}
