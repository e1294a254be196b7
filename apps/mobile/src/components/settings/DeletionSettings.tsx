import type { ReactNode } from "react";

import { dayOf } from "@jotwren/domain/days";
import Clock from "lucide-react-native/icons/clock";

import { useClient, useLogbookState, usePorts } from "../../state/contexts";
import { useSubmission } from "../../state/useSubmission";
import { dateWithYear } from "../../words/dates";
import { Button } from "../common/Button";
import { FieldError } from "../common/FieldError";
import { Notice } from "../common/Notice";
import { Text } from "../common/Text";
import { TitledGroup } from "../common/TitledGroup";

export function DeletionSettings(): ReactNode {
  const client = useClient();
  const { confirm } = usePorts();
  const requestedAt = useLogbookState(
    (state) => state.user.deletionRequestedAt,
  );
  const submission = useSubmission();

  async function askThenRequest(): Promise<void> {
    const confirmed = await confirm({
      title: "Request deletion of your account?",
      message:
        "Your school's administrator carries it out. After that it can't be undone.",
      confirmLabel: "Send request",
      destructive: true,
    });
    if (confirmed) await submission.run(client.requestDeletion);
  }

  return (
    <TitledGroup title="Delete your account">
      <Text color="muted">
        This erases your account, the notes and comments you wrote, and each of
        your students whom no one else records for, with all their records. Your
        other students pass to a colleague, and your marks there stay without
        your name.
      </Text>
      {requestedAt ? (
        <Notice
          icon={Clock}
          tone="accent"
          message={`You requested deletion on ${dateWithYear(dayOf(new Date(requestedAt)))}. Your school's administrator will carry it out.`}
        />
      ) : (
        <Button
          label="Request deletion"
          look="destructive"
          busy={submission.busy}
          onPress={askThenRequest}
        />
      )}
      <FieldError message={submission.failure} />
    </TitledGroup>
  );
}
