import { useLayoutEffect } from "react";

import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { useWindowDimensions, View } from "react-native";

import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import type { OpenChart } from "./shownWeek";

// A native header gives a custom title no bounds, so it leaves room for the three buttons itself.
const BUTTONS_WIDTH = 190;

export function useChartHeader(
  { file, chart }: OpenChart,
  onShare: () => void,
): void {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const name = file.student.displayName;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => (
        <View
          accessible
          role="heading"
          style={{ maxWidth: width - BUTTONS_WIDTH }}
        >
          <Text variant="heading" numberOfLines={1} allowFontScaling={false}>
            {name}
          </Text>
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {chart.title}
          </Text>
        </View>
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
  }, [navigation, name, chart, width, onShare]);
}
