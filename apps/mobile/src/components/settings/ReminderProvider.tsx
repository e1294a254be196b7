import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from "react";

import type { ReminderPermission, Weekday } from "../../ports";
import { useLogbookState, usePorts } from "../../state/contexts";

const SCHOOL_DAYS: readonly Weekday[] = [1, 2, 3, 4, 5];

type NotificationAccess = {
  /** Null until the system has answered. */
  permission: ReminderPermission | null;
  ask(): Promise<ReminderPermission>;
};

/** Null in the demo classroom, which has no reminder. */
export const ReminderContext = createContext<NotificationAccess | null>(null);

/** Keeps this phone's reminder in step with the account's setting and the system's permission. */
export function ReminderProvider({ children }: PropsWithChildren): ReactNode {
  const { reminders, watchForeground, crashReports } = usePorts();
  const on = useLogbookState((state) => state.user.reminderOn);
  const time = useLogbookState((state) => state.user.reminderTime);
  const [permission, setPermission] = useState<ReminderPermission | null>(null);

  // The user can change it in the system's settings while the app is in the background.
  useEffect(() => {
    function check(): void {
      reminders.permission().then(setPermission, crashReports.capture);
    }
    check();
    return watchForeground(check);
  }, [reminders, watchForeground, crashReports]);

  useEffect(() => {
    if (permission === null) return;
    const applied =
      on && permission === "granted"
        ? reminders.schedule(SCHOOL_DAYS, time)
        : reminders.cancel();
    applied.catch(crashReports.capture);
  }, [on, time, permission, reminders, crashReports]);

  async function ask(): Promise<ReminderPermission> {
    const answer = await reminders.permission({ ask: true });
    setPermission(answer);
    return answer;
  }

  return (
    <ReminderContext value={{ permission, ask }}>{children}</ReminderContext>
  );
}
