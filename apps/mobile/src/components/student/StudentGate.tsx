import { type ReactNode, useEffect } from "react";

import { NO_ACCESS_MESSAGE } from "@jotwren/domain/refusal";
import type { StudentFile } from "@jotwren/sync/logbookTypes";
import { StackActions, useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Lock from "lucide-react-native/icons/lock";
import { ScrollView } from "react-native";

import { useLogbook, useStudentFile } from "../../state/contexts";
import { BusyNotice } from "../common/BusyNotice";
import { Button } from "../common/Button";
import { Placard } from "../common/Placard";

type Props = { studentId: string; children(file: StudentFile): ReactNode };

/** Opens a student's whole file for a screen, and stands in while it cannot be shown. */
export function StudentGate({ studentId, children }: Props): ReactNode {
  const navigation = useNavigation();
  const logbook = useLogbook();
  const file = useStudentFile(studentId);
  const needsOpening = file?.history === "closed";

  useEffect(() => {
    void logbook.sync();
  }, [logbook]);

  useEffect(() => {
    if (needsOpening) void logbook.openStudent(studentId);
  }, [logbook, studentId, needsOpening]);

  if (file?.history === "open") return children(file);
  return (
    <ScrollView>
      {needsOpening && <BusyNotice label="Opening" />}
      {file?.history === "unreadable" && (
        <Placard
          icon={CircleAlert}
          title="Couldn't open these records"
          message="The phone's storage didn't answer. Nothing has been discarded."
        >
          <Button
            label="Try again"
            onPress={() => logbook.openStudent(studentId)}
          />
        </Placard>
      )}
      {!file && (
        <Placard
          icon={Lock}
          title={NO_ACCESS_MESSAGE}
          message="If that's a surprise, ask your school's administrator. Changes that were waiting to send are kept."
        >
          <Button
            label="Back to students"
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
        </Placard>
      )}
    </ScrollView>
  );
}
