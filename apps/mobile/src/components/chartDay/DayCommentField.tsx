import type { ReactNode } from "react";

import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { DayComment } from "@jotwren/domain/chart/dayRecords";
import type { Day } from "@jotwren/domain/days";
import { LIMITS } from "@jotwren/domain/limits";
import type { Shown, ShownChart } from "@jotwren/sync/logbookTypes";
import { View } from "react-native";

import { Byline } from "../common/Byline";
import { TextField } from "../common/TextField";
import { useCommentDraft } from "./useCommentDraft";

type Props = {
  chart: ShownChart;
  date: Day;
  saved: Shown<DayComment> | null;
  autoFocus: boolean;
};

export function DayCommentField({
  chart,
  date,
  saved,
  autoFocus,
}: Props): ReactNode {
  const { text, setText } = useCommentDraft(chart, date, saved?.text ?? "");
  return (
    <View className="gap-1.5">
      <TextField
        Input={BottomSheetTextInput}
        label="Day comment"
        hideLabel
        placeholder="Add a comment for this day"
        multiline
        autoFocus={autoFocus}
        limit={LIMITS.dayComment}
        value={text}
        onChangeText={setText}
      />
      {saved && <Byline record={saved} />}
    </View>
  );
}
