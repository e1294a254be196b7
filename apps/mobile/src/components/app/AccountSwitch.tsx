import { type ReactNode, useLayoutEffect, useState } from "react";

import type { Account } from "@jotwren/sync/clientTypes";
import { useStore } from "zustand";

import { DemoClassroom } from "../../demo/DemoClassroom";
import { LogbookContext, useClient, usePorts } from "../../state/contexts";
import { DraftsProvider } from "../../state/Drafts";
import { Button } from "../common/Button";
import { ReminderProvider } from "../settings/ReminderProvider";
import { SignInScreen } from "../signIn/SignInScreen";
import { Classroom } from "./Classroom";
import { LaunchScreen } from "./LaunchScreen";
import { TroubleScreen } from "./TroubleScreen";

/** Chooses between the launch screen, Sign-in, the demo and the user's own classroom. */
export function AccountSwitch(): ReactNode {
  const { crashReports, reminders } = usePorts();
  const client = useClient();
  const account = useStore(client.account);
  const [inDemo, setInDemo] = useState(false);

  useLayoutEffect(
    () => crashReports.setEnabled(!inDemo),
    [crashReports, inDemo],
  );

  useLayoutEffect(() => {
    if (account.status === "signedOut")
      reminders.cancel().catch(crashReports.capture);
  }, [account.status, reminders, crashReports]);

  return (
    <DraftsProvider key={emailOf(account)}>
      {account.status === "starting" && <LaunchScreen />}
      {account.status === "unreadable" && (
        <TroubleScreen
          title="Jotwren couldn't open your notes"
          onRetry={client.start}
        >
          <Button
            label="Sign in again"
            look="link"
            onPress={client.forgetTokens}
          />
        </TroubleScreen>
      )}
      {account.status === "signedOut" && !inDemo && (
        <SignInScreen
          expired={account.expired}
          onOpenDemo={() => setInDemo(true)}
        />
      )}
      {account.status === "signedOut" && inDemo && (
        <DemoClassroom onExit={() => setInDemo(false)} />
      )}
      {account.status === "signedIn" && (
        <LogbookContext value={account.logbook}>
          <ReminderProvider>
            <Classroom />
          </ReminderProvider>
        </LogbookContext>
      )}
    </DraftsProvider>
  );
}

// Drafts outlive a sign-in that expires, and never pass to another user.
function emailOf(account: Account): string | undefined {
  if (account.status === "signedIn")
    return account.logbook.store.getState().user.email;
  return account.status === "signedOut" ? account.expired?.email : undefined;
}
