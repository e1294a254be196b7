import type { ReactNode } from "react";

import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSubmission } from "../../state/useSubmission";
import { countOf } from "../../words/phrases";
import { Button } from "../common/Button";
import { FormScroll } from "../common/FormScroll";
import { Notice } from "../common/Notice";
import { Text } from "../common/Text";
import { WrenMark } from "../common/WrenMark";
import { CredentialsForm } from "./CredentialsForm";

// Keeps the Sign in button, and an error above it, clear of the keyboard.
const ROOM_UNDER_FIELD = 150;

type Props = {
  expired: { email: string; unsent: number } | null;
  onOpenDemo(): void;
};

export function SignInScreen({ expired, onOpenDemo }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  // Both buttons share it, so that the demo cannot open with a sign-in under way.
  const submission = useSubmission();

  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top }}>
      <FormScroll
        bottomOffset={ROOM_UNDER_FIELD}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      >
        <View className="grow justify-center gap-6 px-6 pt-6">
          <View className="items-center gap-1">
            <WrenMark size={72} />
            <Text role="heading" variant="display">
              Jotwren
            </Text>
            <Text color="muted" className="text-center">
              Notes and goal charts, in seconds
            </Text>
          </View>
          {expired && (
            <Notice
              icon={Lock}
              tone="accent"
              message={expiredMessage(expired.unsent)}
            />
          )}
          <CredentialsForm
            email={expired?.email ?? ""}
            submission={submission}
          />
        </View>
        <View className="p-6">
          <Button
            label="Open demo classroom"
            look="outline"
            onPress={() => submission.run(async () => onOpenDemo())}
          />
        </View>
      </FormScroll>
    </View>
  );
}

function expiredMessage(unsent: number): string {
  if (unsent === 0) return "You were signed out. Sign in again to carry on.";
  return `You were signed out. Sign in again to send ${countOf(unsent, "change")} kept on this phone.`;
}
