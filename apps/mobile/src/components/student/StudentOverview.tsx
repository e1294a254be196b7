import { Fragment, type ReactNode } from "react";

import type { ShownChart, StudentFile } from "@jotwren/sync/logbookTypes";
import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { countOf } from "../../words/phrases";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Card, Hairline } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { LinkRow } from "../common/LinkRow";
import { Text } from "../common/Text";
import { TitledGroup } from "../common/TitledGroup";

/** The student's name and charts, above their notes. */
export function StudentOverview({ file }: { file: StudentFile }): ReactNode {
  const navigation = useNavigation();
  const { id, displayName, role } = file.student;

  return (
    <View className="gap-5 px-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={displayName} large />
        <View className="flex-1">
          <Text role="heading" variant="title">
            {displayName}
          </Text>
          {role !== "owner" && (
            <Text variant="caption" color="muted">
              Shared with you
            </Text>
          )}
        </View>
        {role === "owner" && (
          <IconButton
            icon={Pencil}
            label="Edit student"
            onPress={() =>
              navigation.navigate("StudentEdit", {
                student: { id, displayName },
              })
            }
          />
        )}
      </View>
      <TitledGroup title="Charts">
        <Card>
          {file.charts.map((chart) => (
            <Fragment key={chart.id}>
              <LinkRow
                title={chart.title}
                value={describeChart(chart)}
                onPress={() =>
                  navigation.navigate("ChartWeek", {
                    studentId: id,
                    chartId: chart.id,
                  })
                }
              />
              <Hairline />
            </Fragment>
          ))}
          <Button
            label="New chart"
            icon={Plus}
            look="link"
            className="my-1"
            onPress={() => navigation.navigate("ChartEdit", { studentId: id })}
          />
        </Card>
      </TitledGroup>
    </View>
  );
}

function describeChart(chart: ShownChart): string {
  if (chart.archived) return "Archived";
  return countOf(chart.goals.filter((goal) => !goal.archived).length, "goal");
}
