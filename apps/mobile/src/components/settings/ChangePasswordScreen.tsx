import type { ReactNode } from "react";

import { zodResolver } from "@hookform/resolvers/zod";
import { LIMITS } from "@jotwren/domain/limits";
import {
  type PasswordChange,
  passwordChangeSchema,
} from "@jotwren/domain/signIn";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useForm } from "react-hook-form";
import { z } from "zod";

import type { ScreenProps } from "../../navigation/routes";
import { useScreenSubmission } from "../../navigation/useScreenSubmission";
import { useClient } from "../../state/contexts";
import { useShowToast } from "../../state/toasts";
import { Button } from "../common/Button";
import { FormField } from "../common/FormField";
import { FormScreen } from "../common/FormScreen";
import { Text } from "../common/Text";

// A slip in a hidden password would lock the user out until an administrator reset it.
const passwordFormSchema = passwordChangeSchema
  .extend({ repeated: z.string() })
  .refine((form) => form.repeated === form.newPassword, {
    path: ["repeated"],
    error: "The two new passwords differ.",
  });

const SECRET = { secureTextEntry: true, autoCapitalize: "none" } as const;

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<"ChangePassword">): ReactNode {
  const client = useClient();
  const showToast = useShowToast();
  const submission = useScreenSubmission();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { currentPassword: "", newPassword: "", repeated: "" },
  });

  async function change({
    currentPassword,
    newPassword,
  }: PasswordChange): Promise<void> {
    await client.changePassword({ currentPassword, newPassword });
    showToast({ icon: CircleCheck, message: "Password changed" });
    // The user may have gone back while the server was answering.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <FormScreen
      failure={submission.failure}
      actions={
        <Button
          label="Save password"
          className="grow"
          busy={submission.busy}
          onPress={() => submission.run(handleSubmit(change))}
        />
      }
    >
      <FormField
        control={control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        autoFocus
        {...SECRET}
      />
      <FormField
        control={control}
        name="newPassword"
        label="New password"
        autoComplete="new-password"
        {...SECRET}
      />
      <FormField
        control={control}
        name="repeated"
        label="New password again"
        autoComplete="new-password"
        {...SECRET}
      />
      <Text variant="caption" color="muted">
        Use {LIMITS.shortestPassword} characters or more. This needs a
        connection, and signs you out on your other phones.
      </Text>
    </FormScreen>
  );
}
