import type { ReactNode } from "react";

import type { LogbookState } from "@jotwren/sync/logbookTypes";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";

import { useLogbookState } from "../../state/contexts";
import { Placard } from "../common/Placard";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { UnsentRow } from "./UnsentRow";

// A week offline can leave thousands. The rest move up as these are dealt with.
const MOST_LISTED = 30;

const WHY_WAITING: Record<LogbookState["connection"], string> = {
  online: "These are safe on this phone until they are sent.",
  offline:
    "You're offline. These are safe on this phone, and go when you're back online.",
  unreachable:
    "The server isn't answering. These are safe on this phone, and Jotwren keeps trying.",
};

export function UnsentSheet({ onClosed }: { onClosed(): void }): ReactNode {
  const unsent = useLogbookState((state) => state.unsent);
  const connection = useLogbookState((state) => state.connection);
  const failed = unsent.filter((change) => change.failure !== null);
  const waiting = unsent.filter((change) => change.failure === null);
  const listed = [...failed, ...waiting].slice(0, MOST_LISTED);

  return (
    <Sheet title="Changes to send" onClosed={onClosed}>
      {unsent.length === 0 ? (
        <Placard
          icon={CircleCheck}
          title="All caught up"
          message="Nothing is left to send."
        />
      ) : (
        <View className="gap-2">
          <Text color="muted" className="pb-1">
            {waiting.length > 0
              ? WHY_WAITING[connection]
              : "These couldn't be sent. They stay on this phone until you discard them."}
          </Text>
          {listed.map((change) => (
            <UnsentRow key={change.id} change={change} />
          ))}
          {unsent.length > listed.length && (
            <Text color="muted" className="pt-1 text-center">
              and {unsent.length - listed.length} more
            </Text>
          )}
        </View>
      )}
    </Sheet>
  );
}
