import type { ReactNode } from "react";

import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import {
  useClient,
  useLogbook,
  useLogbookState,
  usePorts,
} from "../../state/contexts";
import { useSubmission } from "../../state/useSubmission";
import { countOf } from "../../words/phrases";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Card, Hairline } from "../common/Card";
import { FieldError } from "../common/FieldError";
import { LinkRow } from "../common/LinkRow";
import { Text } from "../common/Text";
import { TitledGroup } from "../common/TitledGroup";

export function AccountSettings(): ReactNode {
  const navigation = useNavigation();
  const client = useClient();
  const logbook = useLogbook();
  const { confirm } = usePorts();
  const user = useLogbookState((state) => state.user);
  const submission = useSubmission();

  async function mayDiscardUnsent(): Promise<boolean> {
    const unsent = logbook.store.getState().unsent.length;
    if (unsent === 0) return true;
    return confirm({
      title: `${countOf(unsent, "change")} not sent yet`,
      message:
        "Signing out clears your notes from this phone, including what hasn't reached the server.",
      confirmLabel: `Discard ${unsent} and sign out`,
      cancelLabel: "Stay signed in",
      destructive: true,
    });
  }

  async function signOut(): Promise<void> {
    if (await mayDiscardUnsent()) await client.signOut();
  }

  return (
    <TitledGroup title="Account">
      <Card>
        <View className="flex-row items-center gap-3 px-4 py-3">
          <Avatar name={user.displayName} />
          <View className="flex-1">
            <Text className="font-medium">{user.displayName}</Text>
            <Text variant="caption" color="muted">
              {user.email}
            </Text>
          </View>
        </View>
        <Hairline />
        <LinkRow
          title="Change password"
          onPress={() => navigation.navigate("ChangePassword")}
        />
      </Card>
      <Button
        label="Sign out"
        look="outline"
        onPress={() => submission.run(signOut)}
      />
      <FieldError message={submission.failure} />
    </TitledGroup>
  );
}
