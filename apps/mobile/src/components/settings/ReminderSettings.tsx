import { type ReactNode, useState } from "react";

import { useLogbook, useLogbookState, usePorts } from "../../state/contexts";
import { useToastFailure } from "../../state/failures";
import { useRequiredContext } from "../../state/useRequiredContext";
import { clockTime } from "../../words/dates";
import { Card, Hairline } from "../common/Card";
import { LinkRow } from "../common/LinkRow";
import { SwitchRow } from "../common/SwitchRow";
import { TitledGroup } from "../common/TitledGroup";
import { ReminderNotice } from "./ReminderNotice";
import { ReminderContext } from "./ReminderProvider";

export function ReminderSettings(): ReactNode {
  const logbook = useLogbook();
  const { TimePicker } = usePorts();
  const { ask } = useRequiredContext(ReminderContext);
  const { reminderOn, reminderTime } = useLogbookState((state) => state.user);
  const toastFailure = useToastFailure();
  const [refused, setRefused] = useState(false);
  const [pickingTime, setPickingTime] = useState(false);

  async function turn(on: boolean): Promise<void> {
    const allowed = !on || (await ask()) === "granted";
    setRefused(!allowed);
    if (allowed) await logbook.changeSettings({ reminderOn: on });
  }

  function setTime(time: string): void {
    setPickingTime(false);
    logbook.changeSettings({ reminderTime: time }).catch(toastFailure);
  }

  return (
    <TitledGroup title="Reminder">
      <Card>
        <SwitchRow
          label="End-of-day reminder"
          value={reminderOn}
          onChange={(on) => turn(on).catch(toastFailure)}
        />
        <Hairline />
        <LinkRow
          title="Time"
          subtitle="Monday to Friday"
          value={clockTime(reminderTime)}
          onPress={() => setPickingTime(true)}
        />
      </Card>
      <ReminderNotice justAsked={refused} />
      {pickingTime && (
        <TimePicker
          value={reminderTime}
          onPick={setTime}
          onDismiss={() => setPickingTime(false)}
        />
      )}
    </TitledGroup>
  );
}
