import type { PropsWithChildren, ReactNode } from "react";

import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = PropsWithChildren<{
  icon: LucideIcon;
  title: string;
  message: string;
}>;

/** Stands where there is no content to show. Its children are what to do next. */
export function Placard({ icon, title, message, children }: Props): ReactNode {
  return (
    <View className="items-center gap-5 px-8 py-10">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-accentSoft">
        <Icon glyph={icon} color="accent" size={28} />
      </View>
      <View className="gap-1.5 self-stretch">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
