import { type ReactNode, useState } from "react";

import type { DayComment } from "@jotwren/domain/chart/dayRecords";
import type { Week } from "@jotwren/domain/chart/week";
import type { Shown } from "@jotwren/sync/logbookTypes";
import Share from "lucide-react-native/icons/share";
import { View } from "react-native";

import { usePorts } from "../../state/contexts";
import { useSubmission } from "../../state/useSubmission";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { FieldError } from "../common/FieldError";
import { Sheet } from "../common/Sheet";
import { SwitchRow } from "../common/SwitchRow";
import { Text } from "../common/Text";
import type { OpenChart } from "./shownWeek";
import { weekText } from "./weekText";

type Props = {
  open: OpenChart;
  week: Week;
  comments: Shown<DayComment>[];
  onClosed(): void;
};

export function ShareSheet({
  open: { file, chart },
  week,
  comments,
  onClosed,
}: Props): ReactNode {
  const { shareText } = usePorts();
  const submission = useSubmission();
  // Comments are written for colleagues, and the text may be going to a family.
  const [withComments, setWithComments] = useState(false);
  const text = weekText({
    studentName: file.student.displayName,
    title: chart.title,
    target: chart.target,
    week,
    comments: withComments ? comments : [],
  });

  return (
    <Sheet title="Share the week" onClosed={onClosed}>
      <View className="gap-3">
        {comments.length > 0 && (
          <Card>
            <SwitchRow
              label="Include comments"
              value={withComments}
              onChange={setWithComments}
            />
          </Card>
        )}
        <FieldError message={submission.failure} />
        <Button
          label="Share as text"
          icon={Share}
          onPress={() => submission.run(() => shareText(text))}
        />
        <View className="rounded-xl bg-sunken p-3.5">
          <Text selectable>{text}</Text>
        </View>
      </View>
    </Sheet>
  );
}
