import { type ReactElement, useState } from "react";

import DateTimePicker from "@react-native-community/datetimepicker";
import { Modal, Pressable, View } from "react-native";

import { Button } from "../components/common/Button";
import { usePalette } from "../theme/usePalette";
import type { SystemPickerProps } from "./systemPickerTypes";

/** iOS has no picker dialog, and its control reports every turn of a wheel, so Done settles the value. */
export function IosPicker({
  value,
  onPick,
  onDismiss,
  ...control
}: SystemPickerProps): ReactElement {
  const [chosen, setChosen] = useState(value);
  const palette = usePalette();

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View
        className="flex-1 items-center justify-center"
        onAccessibilityEscape={onDismiss}
      >
        <Pressable
          accessible={false}
          className="absolute inset-0 bg-[black] opacity-50"
          onPress={onDismiss}
        />
        <View className="rounded-3xl bg-surface p-2">
          <View className="flex-row justify-between">
            <Button label="Cancel" look="link" onPress={onDismiss} />
            <Button label="Done" look="link" onPress={() => onPick(chosen)} />
          </View>
          <DateTimePicker
            {...control}
            value={chosen}
            display={control.mode === "date" ? "inline" : "spinner"}
            accentColor={palette.accent}
            onValueChange={(_event, date) => setChosen(date)}
          />
        </View>
      </View>
    </Modal>
  );
}
