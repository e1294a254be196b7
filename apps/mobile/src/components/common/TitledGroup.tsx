import type { PropsWithChildren, ReactNode } from "react";

import { View } from "react-native";

import { Text } from "./Text";

export function TitledGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="gap-2">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
