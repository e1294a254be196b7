import type { ReactNode } from "react";

import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";

import type { ColorName } from "../../theme/palette";
import { joinParts } from "../../words/phrases";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = {
  title: string;
  subtitle?: string;
  value?: string;
  valueColor?: ColorName;
  leading?: ReactNode;
  onPress(): void;
};

export function LinkRow({
  title,
  subtitle,
  value,
  valueColor = "muted",
  leading,
  onPress,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={joinParts([title, subtitle, value], ", ")}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 py-2.5 pl-4 pr-3 active:opacity-60"
    >
      {leading}
      <View className="flex-1">
        <Text className="font-medium">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <View className="max-w-[45%] flex-row items-center gap-1">
        <Text
          variant="caption"
          color={valueColor}
          className="shrink text-right"
        >
          {value}
        </Text>
        <Icon glyph={ChevronRight} color="outline" size={18} />
      </View>
    </Pressable>
  );
}
