import { type ReactNode, use } from "react";

import { useNavigation } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import { View } from "react-native";

import { DemoContext } from "../../state/contexts";
import { Chip } from "../common/Chip";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { DateChip } from "../dateChip/DateChip";
import { SyncBadge } from "../unsent/SyncBadge";
import { NameFilter } from "./NameFilter";
import type { Home } from "./useHome";

const LARGEST_CLASS_WITHOUT_FILTER = 12;

/** Its height never changes, so the belt never shifts under a thumb. */
export function HomeBar({ home }: { home: Home }): ReactNode {
  const navigation = useNavigation();
  const inDemo = use(DemoContext) !== null;

  return (
    <View className="gap-1 pb-2 pt-1">
      <View className="h-12 flex-row items-center gap-1 pl-4 pr-1.5">
        <Text
          role="heading"
          variant="display"
          allowFontScaling={false}
          className="grow"
        >
          Students
        </Text>
        <SyncBadge />
        {!inDemo && (
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate("Settings")}
          />
        )}
      </View>
      <View className="h-11 flex-row items-center gap-1.5 px-4">
        <DateChip day={home.day} onChange={home.setDay} />
        {home.filter === null ? (
          <View className="grow flex-row justify-end gap-1">
            {home.classSize > LARGEST_CLASS_WITHOUT_FILTER && (
              <IconButton
                icon={Search}
                label="Find a student"
                onPress={() => home.setFilter("")}
              />
            )}
            <Chip
              label="+ Student"
              onPress={() => navigation.navigate("StudentEdit", {})}
            />
          </View>
        ) : (
          <NameFilter
            text={home.filter}
            onChange={home.setFilter}
            onClose={() => home.setFilter(null)}
          />
        )}
      </View>
    </View>
  );
}
