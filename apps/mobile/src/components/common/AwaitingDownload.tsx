import type { ReactNode } from "react";

import CloudOff from "lucide-react-native/icons/cloud-off";

import { useLogbook, useLogbookState } from "../../state/contexts";
import { useSubmission } from "../../state/useSubmission";
import { useSyncPolling } from "../../state/useSyncPolling";
import { BusyNotice } from "./BusyNotice";
import { Button } from "./Button";
import { Placard } from "./Placard";

/** Stands in for records that have never been on this phone, such as "this chart". */
export function AwaitingDownload({ what }: { what: string }): ReactNode {
  const logbook = useLogbook();
  const connection = useLogbookState((state) => state.connection);
  const failure = useLogbookState((state) => state.downloadFailure);
  const retry = useSubmission();
  useSyncPolling();

  if (connection === "online" && failure === null)
    return <BusyNotice label={`Downloading ${what}`} />;
  return (
    <Placard
      icon={CloudOff}
      title="Not downloaded yet"
      message={
        failure ??
        `Jotwren will download ${what} as soon as it can reach your school's server.`
      }
    >
      <Button
        label="Try again"
        look="outline"
        busy={retry.busy}
        onPress={() => retry.run(logbook.sync)}
      />
    </Placard>
  );
}
