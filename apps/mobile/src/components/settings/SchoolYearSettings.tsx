import type { ReactNode } from "react";

import { shiftDay } from "@jotwren/domain/days";
import type { SchoolYear } from "@jotwren/domain/user";

import { useLogbook, useLogbookState } from "../../state/contexts";
import { useSubmission } from "../../state/useSubmission";
import { useToday } from "../../state/useToday";
import { Card, Hairline } from "../common/Card";
import { FieldError } from "../common/FieldError";
import { Text } from "../common/Text";
import { TitledGroup } from "../common/TitledGroup";
import { DaySetting } from "./DaySetting";

export function SchoolYearSettings(): ReactNode {
  const logbook = useLogbook();
  const user = useLogbookState((state) => state.user);
  const today = useToday();
  const submission = useSubmission();
  const start = user.schoolYearStart;

  function change(dates: Partial<SchoolYear>): Promise<void> {
    return submission.run(() => logbook.changeSettings(dates));
  }

  return (
    <TitledGroup title="School year">
      <Card>
        <DaySetting
          label="First day"
          day={start}
          suggestion={today}
          range={{ to: today }}
          onChange={(day) => change({ schoolYearStart: day })}
        />
        <Hairline />
        <DaySetting
          label="Last day"
          day={user.schoolYearEnd}
          suggestion={shiftDay(today, 1)}
          range={start ? { from: shiftDay(start, 1) } : {}}
          onChange={(day) => change({ schoolYearEnd: day })}
        />
      </Card>
      <FieldError message={submission.failure} />
      <Text variant="caption" color="muted">
        {start
          ? "Notes and marks can be dated back to the first day."
          : "Without a first day, notes and marks can be dated up to 365 days back."}
      </Text>
    </TitledGroup>
  );
}
