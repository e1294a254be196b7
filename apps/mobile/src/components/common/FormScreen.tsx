import { type PropsWithChildren, type ReactNode, useState } from "react";

import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FieldError } from "./FieldError";
import { FormScroll } from "./FormScroll";
import { Screen } from "./Screen";

const ROOM_FOR_COUNTER = 36;

type Props = PropsWithChildren<{
  /** The main button, and whatever stands beside it. */
  actions: ReactNode;
  /** Why the form could not be saved. */
  failure: string | null;
}>;

export function FormScreen({ actions, failure, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  const footer = (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      className="gap-2 border-t border-line bg-canvas px-4 pt-2.5"
      style={{ paddingBottom: insets.bottom + 10 }}
    >
      <FieldError message={failure} />
      <View className="flex-row flex-wrap items-center gap-2">{actions}</View>
    </View>
  );

  return (
    <Screen footer={footer}>
      <FormScroll
        bottomOffset={footerHeight - insets.bottom + ROOM_FOR_COUNTER}
        contentContainerStyle={{ paddingBottom: footerHeight }}
      >
        <View className="gap-3 px-4 pb-4 pt-2">{children}</View>
      </FormScroll>
    </Screen>
  );
}
