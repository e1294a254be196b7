import type { ReactNode } from "react";

import type { Week } from "@jotwren/domain/chart/week";
import type { Day } from "@jotwren/domain/days";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useStore } from "zustand";

import { commentDraftKey, useDrafts } from "../../state/Drafts";
import { shortDay } from "../../words/dates";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";

type Props = { chartId: string; week: Week; onComment(date: Day): void };

export function UnsavedComments({
  chartId,
  week,
  onComment,
}: Props): ReactNode {
  const drafts = useStore(useDrafts().dayComments);
  return week.days
    .filter(({ date }) => drafts[commentDraftKey(chartId, date)] !== undefined)
    .map(({ date }) => (
      <Notice
        key={date}
        icon={MessageSquareText}
        tone="accent"
        message={`Your comment for ${shortDay(date)} is still a draft.`}
      >
        <Button
          label="Finish the comment"
          look="outline"
          onPress={() => onComment(date)}
        />
      </Notice>
    ));
}
