import type { ReactNode } from "react";

import { LIMITS } from "@jotwren/domain/limits";
import Trash from "lucide-react-native/icons/trash";

import type { ScreenProps } from "../../navigation/routes";
import { Button } from "../common/Button";
import { FormField } from "../common/FormField";
import { FormScreen } from "../common/FormScreen";
import { Text } from "../common/Text";
import { useStudentForm } from "./useStudentForm";

export function StudentEditScreen({
  route,
}: ScreenProps<"StudentEdit">): ReactNode {
  const { student } = route.params;
  const form = useStudentForm(student);

  const actions = (
    <>
      {!student && (
        <Button
          label="Save and add another"
          look="outline"
          className="shrink grow"
          onPress={form.saveAndAddAnother}
        />
      )}
      <Button label="Save" className="grow" onPress={form.saveAndLeave} />
    </>
  );

  return (
    <FormScreen actions={actions} failure={form.failure}>
      <FormField
        control={form.control}
        name="displayName"
        label="Display name"
        limit={LIMITS.studentName}
        autoFocus={!student}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={form.saveAndLeave}
      />
      <Text variant="caption" color="muted">
        A first name and last initial is enough. No legal name is needed.
      </Text>
      {student && (
        <Button
          label="Delete student"
          look="destructive"
          icon={Trash}
          className="mt-3"
          onPress={() => form.remove(student)}
        />
      )}
    </FormScreen>
  );
}
