import type { ReactNode } from "react";

import { Pressable, View } from "react-native";

import { FieldError } from "./FieldError";
import { Text } from "./Text";

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  error?: string | null;
};

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: Props<Value>): ReactNode {
  const look = error
    ? "border-danger bg-dangerSoft"
    : "border-sunken bg-sunken";
  return (
    <View className="gap-1.5">
      <View
        role="radiogroup"
        aria-label={label}
        className={`flex-row flex-wrap rounded-xl border-2 ${look}`}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              onPress={chosen ? undefined : () => onChange(option.value)}
              className={`min-h-11 min-w-[30%] grow items-center justify-center rounded-[10px] px-2 active:opacity-60 ${chosen ? "bg-primary" : "bg-transparent"}`}
            >
              <Text
                color={chosen ? "onPrimary" : "ink"}
                className="font-medium"
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}
