import type { PropsWithChildren, ReactNode } from "react";

import { View } from "react-native";

export function Card({
  children,
  className = "",
}: PropsWithChildren<{ className?: string }>): ReactNode {
  return (
    <View className={`rounded-2xl border border-line bg-surface ${className}`}>
      {children}
    </View>
  );
}

export function Hairline(): ReactNode {
  return <View className="ml-4 h-px bg-line" />;
}
