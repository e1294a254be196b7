import { AccessibilityInfo } from "react-native";

/** Has a screen reader say this. At the usual priority, a change of screen would cut it off. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
    priority: "high",
  });
}
