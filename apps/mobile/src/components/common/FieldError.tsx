import { type ReactNode, useEffect } from "react";

import CircleAlert from "lucide-react-native/icons/circle-alert";
import { View } from "react-native";

import { announce } from "../../words/announce";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** Draws nothing without a message. */
export function FieldError({
  message,
}: {
  message?: string | null;
}): ReactNode {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);

  if (!message) return null;
  return (
    <View className="flex-row gap-1.5">
      <Icon glyph={CircleAlert} color="danger" size={18} />
      <Text role="alert" variant="label" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
