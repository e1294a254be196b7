import { memo, type ReactNode } from "react";

import { type Day, onlyDay } from "@jotwren/domain/days";
import type { StudentFile } from "@jotwren/sync/logbookTypes";
import { notesIn } from "@jotwren/sync/studentFile";
import { View } from "react-native";

import type { NamedStudent } from "../../navigation/routes";
import { countOf } from "../../words/phrases";
import { Avatar } from "../common/Avatar";
import { HoldablePressable } from "../common/HoldablePressable";
import { SLOT_TEXT_SCALE, Text } from "../common/Text";

export type TileActions = {
  onOpen(student: NamedStudent): void;
  onWin(student: NamedStudent): void;
};

type Props = TileActions & { file: StudentFile; today: Day; height: number };

export const StudentTile = memo(function StudentTile({
  file,
  today,
  height,
  onOpen,
  onWin,
}: Props): ReactNode {
  const { id, displayName } = file.student;
  const count = notesIn(file, onlyDay(today)).length;

  return (
    <HoldablePressable
      label={
        count === 0
          ? displayName
          : `${displayName}, ${countOf(count, "note")} today`
      }
      holdLabel="Log a Win"
      onPress={() => onOpen({ id, displayName })}
      onHold={() => onWin({ id, displayName })}
      style={{ height }}
      className="items-center gap-1 pt-1 active:opacity-60"
    >
      <View>
        <Avatar name={displayName} large />
        {count > 0 && (
          <View className="absolute -right-1.5 -top-1 min-h-6 min-w-6 items-center justify-center rounded-full border-2 border-canvas bg-primary px-1">
            <Text
              variant="tiny"
              color="onPrimary"
              maxFontSizeMultiplier={SLOT_TEXT_SCALE}
            >
              {count}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        numberOfLines={2}
        className="self-stretch text-center font-medium"
      >
        {displayName}
      </Text>
    </HoldablePressable>
  );
});
