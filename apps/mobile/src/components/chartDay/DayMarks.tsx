import type { ReactNode } from "react";

import type { Goal } from "@jotwren/domain/chart/chart";
import { markLabel } from "@jotwren/domain/chart/dayRecords";
import { type Day, onlyDay } from "@jotwren/domain/days";
import type { StudentFile } from "@jotwren/sync/logbookTypes";
import { marksIn } from "@jotwren/sync/studentFile";
import { View } from "react-native";

import type { ColorName } from "../../theme/palette";
import { findMark } from "../chart/shownWeek";
import { Byline } from "../common/Byline";
import { SLOT_TEXT_SCALE, Text } from "../common/Text";
import { TitledGroup } from "../common/TitledGroup";

const PILLS = {
  met: { box: "bg-metSoft", color: "met" },
  notMet: { box: "bg-notMetSoft", color: "notMet" },
  blank: { box: "bg-sunken", color: "muted" },
} satisfies Record<string, { box: string; color: ColorName }>;

type Props = {
  file: StudentFile;
  goals: Pick<Goal, "id" | "label">[];
  date: Day;
};

/** Who marked each goal, and when. */
export function DayMarks({ file, goals, date }: Props): ReactNode {
  const marks = marksIn(file, onlyDay(date));
  return (
    <TitledGroup title="Marks">
      {goals.map((goal) => {
        const mark = findMark(marks, goal.id, date);
        const pill = PILLS[mark?.value ?? "blank"];
        return (
          <View
            key={goal.id}
            accessible
            className="flex-row items-start gap-3 py-0.5"
          >
            <View className="flex-1">
              <Text>{goal.label}</Text>
              {mark?.value && <Byline record={mark} />}
            </View>
            <View className={`rounded-full px-2.5 py-1 ${pill.box}`}>
              <Text
                variant="label"
                color={pill.color}
                maxFontSizeMultiplier={SLOT_TEXT_SCALE}
              >
                {markLabel(mark?.value ?? null)}
              </Text>
            </View>
          </View>
        );
      })}
    </TitledGroup>
  );
}
