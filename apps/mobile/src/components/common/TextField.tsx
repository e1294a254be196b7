import { type ComponentType, type ReactNode, type Ref, useState } from "react";

import { textLength, tooLongMessage } from "@jotwren/domain/text";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { usePalette } from "../../theme/usePalette";
import { FieldError } from "./FieldError";
import { Text } from "./Text";

export type TextFieldProps = Omit<TextInputProps, "maxLength"> & {
  label: string;
  /** For a field whose purpose its surroundings already show. The label is still spoken. */
  hideLabel?: boolean;
  value: string;
  /** Shows a counter. Text is never cut, which would silently drop dictated words. */
  limit?: number;
  error?: string;
  ref?: Ref<TextInput>;
  /** A sheet needs its own input to move with the keyboard. */
  Input?: ComponentType<TextInputProps>;
};

export function TextField({
  label,
  hideLabel = false,
  limit,
  error,
  Input = TextInput,
  ...input
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const length = textLength(input.value);
  const tooLong = limit !== undefined && length > limit;
  const message = tooLong ? tooLongMessage(limit) : error;
  const restingBorder = focused ? "border-ink" : "border-outline";

  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={`rounded-xl border bg-surface ${message ? "border-danger" : restingBorder} ${input.multiline ? "" : "flex-row items-center"}`}
      >
        <Input
          aria-label={label}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            input.multiline ? styles.lines : styles.oneLine,
            { color: palette.ink },
            input.style,
          ]}
        />
        {limit !== undefined && (
          <Text
            variant="tiny"
            color={tooLong ? "danger" : "muted"}
            aria-label={`${length} of ${limit} characters`}
            className={`pr-3 text-right ${input.multiline ? "pb-2" : ""}`}
          >
            {length} / {limit}
          </Text>
        )}
      </View>
      <FieldError message={message} />
    </View>
  );
}

// The sheet's input takes no className.
const styles = StyleSheet.create({
  input: { fontSize: 17, paddingHorizontal: 14 },
  oneLine: { flex: 1, minWidth: 0, minHeight: 48 },
  lines: {
    minHeight: 64,
    paddingTop: 12,
    paddingBottom: 4,
    textAlignVertical: "top",
  },
});
