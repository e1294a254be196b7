import { type ReactNode, useState } from "react";

import { ScreenStack } from "../../navigation/ScreenStack";
import { createToasts, ToastsContext } from "../../state/toasts";
import { SheetHost } from "../common/SheetHost";
import { CrashBoundary } from "./CrashBoundary";

/** The screens over one logbook: a user's or the demo's. */
export function Classroom(): ReactNode {
  const [toasts] = useState(createToasts);
  return (
    <ToastsContext value={toasts}>
      {/* Below the logbook and the drafts, so that trying again discards neither. */}
      <CrashBoundary>
        <SheetHost>
          <ScreenStack />
        </SheetHost>
      </CrashBoundary>
    </ToastsContext>
  );
}
