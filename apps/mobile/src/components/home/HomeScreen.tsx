import type { ReactNode } from "react";

import type { Day } from "@jotwren/domain/days";
import { useNavigation } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import Users from "lucide-react-native/icons/users";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLogbookState } from "../../state/contexts";
import { useToday } from "../../state/useToday";
import { AwaitingDownload } from "../common/AwaitingDownload";
import { Button } from "../common/Button";
import { Placard } from "../common/Placard";
import { Screen, useScrollEndPadding } from "../common/Screen";
import { Text } from "../common/Text";
import { usePullToSync } from "../common/usePullToSync";
import { ReminderNotice } from "../settings/ReminderNotice";
import { ChartShortcut } from "./ChartShortcut";
import { HomeBar } from "./HomeBar";
import { StudentBelt } from "./StudentBelt";
import { type Home, useHome } from "./useHome";

export function HomeScreen(): ReactNode {
  const home = useHome();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const activeCharts = home.files.flatMap((file) =>
    file.charts
      .filter((chart) => !chart.archived)
      .map((chart) => ({ file, chart })),
  );

  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top }}>
      <Screen>
        <HomeBar home={home} />
        <FlatList
          data={activeCharts}
          keyExtractor={({ chart }) => chart.id}
          renderItem={({ item }) => (
            <ChartShortcut file={item.file} chart={item.chart} today={today} />
          )}
          ListHeaderComponent={
            <Roster
              home={home}
              today={today}
              hasCharts={activeCharts.length > 0}
            />
          }
          refreshControl={usePullToSync()}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          initialNumToRender={6}
          windowSize={5}
          contentContainerStyle={{ paddingBottom: useScrollEndPadding() }}
        />
      </Screen>
    </View>
  );
}

type RosterProps = { home: Home; today: Day; hasCharts: boolean };

function Roster({ home, today, hasCharts }: RosterProps): ReactNode {
  const navigation = useNavigation();
  const rosterKnown = useLogbookState((state) => state.rosterKnown);

  if (home.classSize === 0 && !rosterKnown)
    return <AwaitingDownload what="your class" />;
  if (home.classSize === 0) {
    return (
      <Placard
        icon={Users}
        title="No students yet"
        message="Add your class to start logging. A first name or initials is enough."
      >
        <Button
          label="Add a student"
          onPress={() => navigation.navigate("StudentEdit", {})}
        />
      </Placard>
    );
  }
  if (home.files.length === 0) {
    return (
      <Placard
        icon={Search}
        title="No one by that name"
        message="Try fewer letters."
      />
    );
  }

  const allDownloaded = home.files.every((file) => file.downloaded);
  return (
    <>
      <StudentBelt
        files={home.files}
        today={today}
        onOpen={home.onOpen}
        onWin={home.onWin}
      />
      <View className="gap-2 px-4 pb-2">
        <Text variant="caption" color="muted" className="pb-1">
          Tap for a note. Hold for a Win.
        </Text>
        <ReminderNotice />
        <Text role="heading" variant="heading">
          Charts
        </Text>
        {!hasCharts && (
          <Text color="muted">
            {allDownloaded
              ? "To start a goal chart, tap a student, then Notes and charts."
              : "Not downloaded yet."}
          </Text>
        )}
      </View>
    </>
  );
}
