import type { ReactNode } from "react";

import type { Day } from "@jotwren/domain/days";
import type { StudentFile } from "@jotwren/sync/logbookTypes";
import { FlatList, useWindowDimensions, View } from "react-native";

import { intoColumns, layOutBelt } from "./beltLayout";
import { StudentTile, type TileActions } from "./StudentTile";

type Props = TileActions & { files: StudentFile[]; today: Day };

export function StudentBelt({ files, today, onOpen, onWin }: Props): ReactNode {
  const window = useWindowDimensions();
  const { rows, tileWidth, tileHeight } = layOutBelt(files.length, window);

  return (
    <FlatList
      horizontal
      data={intoColumns(files, rows)}
      getItemLayout={(_, index) => ({
        index,
        length: tileWidth,
        offset: index * tileWidth,
      })}
      initialNumToRender={Math.ceil(window.width / tileWidth)}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ height: rows * tileHeight }}
      renderItem={({ item: column }) => (
        <View style={{ width: tileWidth }}>
          {column.map((file) => (
            <StudentTile
              key={file.student.id}
              file={file}
              today={today}
              height={tileHeight}
              onOpen={onOpen}
              onWin={onWin}
            />
          ))}
        </View>
      )}
    />
  );
}
