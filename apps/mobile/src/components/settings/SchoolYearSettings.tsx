import { type ReactNode, useState } from "react";

import { shiftDay } from "@jotwren/domain/days";
import { findSchoolYearProblem, type SchoolYear } from "@jotwren/domain/user";

import { useLogbook, useLogbookState } from "../../state/contexts";
import { useToastFailure } from "../../state/failures";
import { useToday } from "../../state/useToday";
import { Card, Divider } from "../common/Card";
import { FieldError } from "../common/FieldError";
import { Section } from "../common/Section";
import { Text } from "../common/Text";
import { DaySetting } from "./DaySetting";

export function SchoolYearSettings(): ReactNode {
  const logbook = useLogbook();
  const user = useLogbookState((state) => state.user);
  const today = useToday();
  const toastFailure = useToastFailure();
  const [mistake, setMistake] = useState<string>();
  const start = user.schoolYearStart;

  function change(dates: Partial<SchoolYear>): void {
    const problem = findSchoolYearProblem({ ...user, ...dates }, today);
    setMistake(problem?.message);
    if (!problem) logbook.changeSettings(dates).catch(toastFailure);
  }

  return (
    <Section title="School year">
      <Card>
        <DaySetting
          label="First day"
          day={start}
          suggestion={today}
          range={{ to: today }}
          onChange={(day) => change({ schoolYearStart: day })}
        />
        <Divider />
        <DaySetting
          label="Last day"
          day={user.schoolYearEnd}
          suggestion={shiftDay(today, 1)}
          range={start ? { from: shiftDay(start, 1) } : {}}
          onChange={(day) => change({ schoolYearEnd: day })}
        />
      </Card>
      <FieldError message={mistake} />
      <Text variant="caption" color="muted">
        {start
          ? "Notes and marks can be dated back to the first day."
          : "Without a first day, notes and marks can be dated up to 365 days back."}
      </Text>
    </Section>
  );
}
