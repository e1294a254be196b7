import { type ReactNode, useState } from "react";

import { zodResolver } from "@hookform/resolvers/zod";
import { type Credentials, credentialsSchema } from "@jotwren/domain/signIn";
import { Problem } from "@jotwren/sync/problem";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { useClient } from "../../state/contexts";
import type { Submission } from "../../state/useSubmission";
import { Button } from "../common/Button";
import { FieldError } from "../common/FieldError";
import { FormField } from "../common/FormField";
import { Text } from "../common/Text";

export function CredentialsForm({
  email,
  submission,
}: {
  email: string;
  submission: Submission;
}): ReactNode {
  const client = useClient();
  const [unreachable, setUnreachable] = useState(false);
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email, password: "" },
  });

  async function signIn(credentials: Credentials): Promise<void> {
    try {
      await client.signIn(credentials);
    } catch (error) {
      setUnreachable(error instanceof Problem && error.code === "unreachable");
      throw error;
    }
  }

  const submit = (): Promise<void> => submission.run(form.handleSubmit(signIn));

  return (
    <View className="gap-3">
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <FieldError message={submission.failure} />
      <Button
        label={unreachable ? "Try again" : "Sign in"}
        busy={submission.busy}
        onPress={submit}
        className="mt-1"
      />
      <Text variant="caption" color="muted" className="text-center">
        Forgot your password?{"\n"}Ask your school's administrator.
      </Text>
    </View>
  );
}
