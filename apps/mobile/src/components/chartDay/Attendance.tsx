import type { ReactNode } from "react";

import {
  AWAY_LABELS,
  AWAY_REASONS,
  type AwayReason,
} from "@jotwren/domain/chart/dayRecords";
import type { Day } from "@jotwren/domain/days";
import { View } from "react-native";

import { useLogbook } from "../../state/contexts";
import { useSubmission } from "../../state/useSubmission";
import { Segments } from "../common/Segments";
import { Text } from "../common/Text";

const OPTIONS = [
  { value: null, label: "In school" },
  ...AWAY_REASONS.map((value) => ({ value, label: AWAY_LABELS[value] })),
];

type Props = { studentId: string; date: Day; away: AwayReason | null };

export function Attendance({ studentId, date, away }: Props): ReactNode {
  const logbook = useLogbook();
  const submission = useSubmission();
  return (
    <View className="gap-1.5">
      <Segments
        label="Attendance"
        options={OPTIONS}
        value={away}
        onChange={(status) =>
          submission.run(() =>
            logbook.setDayStatus({ studentId, date, status }),
          )
        }
        error={submission.failure}
      />
      {away && (
        <Text variant="caption" color="muted">
          All this student's charts leave this day out of their totals. Its
          marks are kept.
        </Text>
      )}
    </View>
  );
}
