import { useLayoutEffect } from "react";

import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { View } from "react-native";

import { HeaderTitle } from "../../navigation/HeaderTitle";
import { IconButton } from "../common/IconButton";
import type { OpenChart } from "./shownWeek";

export function useChartHeader(
  { file, chart }: OpenChart,
  onShare: () => void,
): void {
  const navigation = useNavigation();
  const name = file.student.displayName;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => (
        <HeaderTitle title={name} subtitle={chart.title} buttonsWidth={190} />
      ),
      headerRight: () => (
        <View className="flex-row">
          <IconButton icon={Share} label="Share the week" onPress={onShare} />
          <IconButton
            icon={Pencil}
            label="Edit chart"
            onPress={() =>
              navigation.navigate("ChartEdit", {
                studentId: chart.studentId,
                chart,
              })
            }
          />
        </View>
      ),
    });
    // Access can be withdrawn while the screen stays open.
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, name, chart, onShare]);
}
