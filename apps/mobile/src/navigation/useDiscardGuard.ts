import { useRef } from "react";

import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { usePorts } from "../state/contexts";

/** Asks before a form with unsaved changes is left. `release` lets a saved form go without asking. */
export function useDiscardGuard(hasChanges: boolean): { release(): void } {
  const navigation = useNavigation();
  const { confirm } = usePorts();
  const released = useRef(false);

  function askToDiscard(): Promise<boolean> {
    return confirm({
      title: "Discard your changes?",
      message: "They haven't been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      destructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (released.current || (await askToDiscard()))
      navigation.dispatch(data.action);
  });

  return {
    release() {
      released.current = true;
    },
  };
}
