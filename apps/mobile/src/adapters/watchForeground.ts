import type { Unsubscribe } from "@jotwren/sync/ports";
import { AppState } from "react-native";

export function watchForeground(listener: () => void): Unsubscribe {
  // iOS also turns "active" after Control Center or a system prompt, when the user never left.
  let hasLeft = AppState.currentState === "background";

  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "background") hasLeft = true;
    if (state === "active" && hasLeft) {
      hasLeft = false;
      listener();
    }
  });
  return () => subscription.remove();
}
