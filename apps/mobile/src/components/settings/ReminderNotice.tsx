import { type ReactNode, use } from "react";

import BellOff from "lucide-react-native/icons/bell-off";

import { useLogbookState, usePorts } from "../../state/contexts";
import { useToastFailure } from "../../state/failures";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { ReminderContext } from "./ReminderProvider";

/** Shows when the reminder is on, or was just asked for, and this phone does not allow it. */
export function ReminderNotice({
  justAsked = false,
}: {
  justAsked?: boolean;
}): ReactNode {
  const { openSystemSettings } = usePorts();
  const access = use(ReminderContext);
  const on = useLogbookState((state) => state.user.reminderOn);
  const toastFailure = useToastFailure();

  if (!on && !justAsked) return null;
  if (access?.permission === "undetermined") {
    return (
      <Notice
        icon={BellOff}
        tone="accent"
        message="Your reminder needs permission to show on this phone."
      >
        <Button
          label="Allow notifications"
          look="outline"
          onPress={() => access.ask().catch(toastFailure)}
        />
      </Notice>
    );
  }
  if (access?.permission === "denied") {
    return (
      <Notice
        icon={BellOff}
        tone="accent"
        message="Notifications are off for Jotwren. To get the reminder, allow them in your phone's settings."
      >
        <Button
          label="Open phone settings"
          look="outline"
          onPress={() => openSystemSettings().catch(toastFailure)}
        />
      </Notice>
    );
  }
  return null;
}
