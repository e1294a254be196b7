import type { ReactNode } from "react";

import { type Day, isWithin, mondayOf, onlyDay } from "@jotwren/domain/days";
import { dayStatusesIn, notesIn } from "@jotwren/sync/studentFile";
import { View } from "react-native";

import { useLoggableDays } from "../../state/useToday";
import { dayHeading } from "../../words/dates";
import { type OpenChart, weekOf } from "../chart/shownWeek";
import { Sheet } from "../common/Sheet";
import { TitledGroup } from "../common/TitledGroup";
import { LoggedNote } from "../note/LoggedNote";
import { Attendance } from "./Attendance";
import { DayComments } from "./DayComments";
import { DayMarks } from "./DayMarks";
import { MarkRestButton } from "./MarkRestButton";

export type OpenDay = { date: Day; focusComment: boolean };

type Props = { open: OpenChart; day: OpenDay; onClosed(): void };

export function DaySheet({
  open,
  day: { date, focusComment },
  onClosed,
}: Props): ReactNode {
  const { file, chart } = open;
  const loggable = useLoggableDays();
  const thatDay = onlyDay(date);
  const editable = isWithin(date, loggable) && !chart.archived;
  const away = dayStatusesIn(file, thatDay)[0]?.status ?? null;
  const notes = notesIn(file, thatDay);
  const goals = weekOf(open, mondayOf(date), loggable).rows.map(
    (row) => row.goal,
  );

  return (
    <Sheet title={dayHeading(date, loggable.to)} onClosed={onClosed}>
      <View className="gap-4">
        <DayComments
          open={open}
          date={date}
          editable={editable}
          autoFocus={focusComment}
        />
        {editable && (
          <Attendance studentId={chart.studentId} date={date} away={away} />
        )}
        {editable && !away && <MarkRestButton open={open} date={date} />}
        {goals.length > 0 && <DayMarks file={file} goals={goals} date={date} />}
        {notes.length > 0 && (
          <TitledGroup title="Notes from this day">
            {notes.map((note) => (
              <LoggedNote key={note.id} note={note} />
            ))}
          </TitledGroup>
        )}
      </View>
    </Sheet>
  );
}
