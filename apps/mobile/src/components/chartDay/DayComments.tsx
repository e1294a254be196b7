import type { ReactNode } from "react";

import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { Day } from "@jotwren/domain/days";
import { LIMITS } from "@jotwren/domain/limits";
import { View } from "react-native";

import { useLogbookState } from "../../state/contexts";
import { commentsOn, type OpenChart } from "../chart/shownWeek";
import { Byline } from "../common/Byline";
import { TextField } from "../common/TextField";
import { TitledGroup } from "../common/TitledGroup";
import { QuotedComment } from "./QuotedComment";
import { useCommentDraft } from "./useCommentDraft";

type Props = {
  open: OpenChart;
  date: Day;
  editable: boolean;
  autoFocus: boolean;
};

export function DayComments({
  open,
  date,
  editable,
  autoFocus,
}: Props): ReactNode {
  const userId = useLogbookState((state) => state.user.id);
  const { current, earlier } = commentsOn(open, date);
  // Each author has one comment a day. Editing a colleague's would overwrite the user's own earlier words.
  const ownEarlier = earlier.find((comment) => comment.authorId === userId);
  const inField = editable ? (ownEarlier ?? current) : null;
  const replaced = earlier.filter((comment) => comment !== inField);
  const { text, setText } = useCommentDraft(
    open.chart,
    date,
    inField?.text ?? "",
  );

  return (
    <>
      {current && current !== inField && <QuotedComment comment={current} />}
      {editable && (
        <View className="gap-1.5">
          <TextField
            Input={BottomSheetTextInput}
            label={ownEarlier ? "Earlier, you wrote" : "Day comment"}
            hideLabel={!ownEarlier}
            placeholder="Add a comment for this day"
            multiline
            autoFocus={autoFocus}
            limit={LIMITS.dayComment}
            value={text}
            onChangeText={setText}
          />
          {inField && <Byline record={inField} />}
        </View>
      )}
      {replaced.length > 0 && (
        <TitledGroup title="Earlier">
          {replaced.map((comment) => (
            <QuotedComment key={comment.authorId} comment={comment} />
          ))}
        </TitledGroup>
      )}
    </>
  );
}
