import { type ReactNode, useState } from "react";

import Archive from "lucide-react-native/icons/archive";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";

import { useLogbookState } from "../../state/contexts";
import { countOf } from "../../words/phrases";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { UnsentSheet } from "../unsent/UnsentSheet";
import type { OpenChart } from "./shownWeek";

/** They stand under the grid, so that one appearing never moves a cell from under a thumb. */
export function ChartNotices({
  open: { chart },
}: {
  open: OpenChart;
}): ReactNode {
  const online = useLogbookState((state) => state.connection === "online");
  const failed = useLogbookState(
    (state) =>
      state.unsent.filter(
        (change) =>
          change.failure !== null && change.student?.id === chart.studentId,
      ).length,
  );
  const [reviewing, setReviewing] = useState(false);

  return (
    <>
      {failed > 0 && (
        <Notice
          icon={CircleAlert}
          tone="danger"
          message={`${countOf(failed, "change")} for this student couldn't be sent.`}
        >
          <Button
            label="See why"
            look="outline"
            onPress={() => setReviewing(true)}
          />
        </Notice>
      )}
      {chart.archived && (
        <Notice
          icon={Archive}
          message="This chart is archived. To mark it again, edit it and restore it."
        />
      )}
      {!online && (
        <Notice icon={CloudOff} message="Offline. Marks will be sent later." />
      )}
      {reviewing && <UnsentSheet onClosed={() => setReviewing(false)} />}
    </>
  );
}
