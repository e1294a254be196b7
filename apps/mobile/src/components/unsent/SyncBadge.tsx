import { type ReactNode, useState } from "react";

import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";

import { useLogbookState } from "../../state/contexts";
import { joinParts } from "../../words/phrases";
import { Chip } from "../common/Chip";
import { UnsentSheet } from "./UnsentSheet";

/** Counts the changes that have not reached the server, and goes when there are none. */
export function SyncBadge(): ReactNode {
  const total = useLogbookState((state) => state.unsent.length);
  const failed = useLogbookState(
    (state) => state.unsent.filter((change) => change.failure !== null).length,
  );
  const online = useLogbookState((state) => state.connection === "online");
  const [open, setOpen] = useState(false);
  const waiting = total - failed;

  return (
    <>
      {failed > 0 && (
        <Chip
          icon={CircleAlert}
          tone="danger"
          label={`${total} not sent`}
          aria-label={joinParts(
            [`${failed} failed`, waiting > 0 && `${waiting} waiting`],
            ", ",
          )}
          onPress={() => setOpen(true)}
        />
      )}
      {failed === 0 && waiting > 0 && (
        <Chip
          icon={online ? CloudUpload : CloudOff}
          tone="accent"
          label={`${waiting} waiting`}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <UnsentSheet onClosed={() => setOpen(false)} />}
    </>
  );
}
