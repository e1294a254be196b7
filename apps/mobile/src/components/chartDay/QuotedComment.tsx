import type { ReactNode } from "react";

import type { DayComment } from "@jotwren/domain/chart/dayRecords";
import type { Shown } from "@jotwren/sync/logbookTypes";
import { View } from "react-native";

import { Byline } from "../common/Byline";
import { Text } from "../common/Text";

export function QuotedComment({
  comment,
}: {
  comment: Shown<DayComment>;
}): ReactNode {
  return (
    <View className="gap-0.5 border-l-2 border-disabled pl-3">
      <Text selectable>{comment.text}</Text>
      <Byline record={comment} />
    </View>
  );
}
