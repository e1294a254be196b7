import type { ReactNode } from "react";

import X from "lucide-react-native/icons/x";
import { TextInput, View } from "react-native";

import { usePalette } from "../../theme/usePalette";
import { IconButton } from "../common/IconButton";
import { SLOT_TEXT_SCALE } from "../common/Text";

type Props = { text: string; onChange(text: string): void; onClose(): void };

export function NameFilter({ text, onChange, onClose }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View className="h-11 min-w-32 flex-1 flex-row items-center rounded-full border border-ink bg-surface pl-4">
      <TextInput
        aria-label="Find a student"
        placeholder="Name"
        placeholderTextColor={palette.muted}
        value={text}
        onChangeText={onChange}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={SLOT_TEXT_SCALE}
        className="min-w-0 flex-1 self-stretch p-0 text-[17px] text-ink"
      />
      <IconButton icon={X} label="Show all students" onPress={onClose} />
    </View>
  );
}
