import { Alert } from "react-native";

import type { Question } from "../ports";

export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive,
}: Question): Promise<boolean> {
  return new Promise((answer) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => answer(false) },
        {
          text: confirmLabel,
          style: destructive ? "destructive" : "default",
          onPress: () => answer(true),
        },
      ],
      // Android's back button, or a tap outside the dialog.
      { cancelable: true, onDismiss: () => answer(false) },
    );
  });
}
