import type { DayComment } from "@jotwren/domain/chart/dayRecords";
import type { Week, WeekRow } from "@jotwren/domain/chart/week";

import { weekdayName, weekSpanWithYear } from "../../words/dates";
import { authorName, joinParts } from "../../words/phrases";
import { cellLabel, tallyLabel, weekGaps, weekHeadline } from "./chartWords";

type SharedComment = Pick<DayComment, "date" | "text" | "authorName">;

type SharedWeek = {
  studentName: string;
  title: string;
  target: number;
  week: Week;
  comments: SharedComment[];
};

/** A week in plain words, for a message or an e-mail. It has no columns, since those need a fixed font. */
export function weekText({
  studentName,
  title,
  target,
  week,
  comments,
}: SharedWeek): string {
  const paragraphs = [
    `${studentName} · ${title}\n${weekSpanWithYear(week.monday)}`,
    joinParts(
      [`${weekHeadline(week)} (target ${target}%)`, weekGaps(week)],
      "\n",
    ),
    ...week.rows.map(goalParagraph),
    comments.length > 0 &&
      ["Comments", ...comments.map(commentLine)].join("\n"),
  ];
  return joinParts(paragraphs, "\n\n");
}

function goalParagraph({ goal, cells, tally }: WeekRow): string {
  const total = tally.marked === 0 ? "no marks" : `${tallyLabel(tally)} met`;
  const days = cells
    .filter((cell) => !cell.off || cell.value !== null)
    .map(
      (cell) => `${weekdayName(cell.date)} ${cellLabel(cell).toLowerCase()}`,
    );
  return `${goal.label} (${total})\n${days.join(", ")}`;
}

function commentLine(comment: SharedComment): string {
  return `${weekdayName(comment.date)}, ${authorName(comment)}: ${comment.text}`;
}
