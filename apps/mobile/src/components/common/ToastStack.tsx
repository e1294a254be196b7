import type { ReactNode } from "react";

import { useIsFocused } from "@react-navigation/native";
import { Pressable, View } from "react-native";

import { useToastFailure } from "../../state/failures";
import { type Toast, useToasts } from "../../state/toasts";
import { useSettled } from "../../state/useSettled";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** Each screen places the toasts itself, so that an Undo never lands on top of its main button. */
export function ToastStack(): ReactNode {
  const toasts = useToasts((state) => state.showing);
  const focused = useIsFocused();

  if (!focused) return null;
  return (
    <View pointerEvents="box-none" className="flex-col-reverse gap-2 px-4">
      {toasts.map((toast, place) => (
        <ToastBar key={toast.id} toast={toast} place={place} />
      ))}
    </View>
  );
}

function ToastBar({
  toast,
  place,
}: {
  toast: Toast;
  place: number;
}): ReactNode {
  const settled = useSettled(place);
  const dismiss = useToasts((state) => state.dismiss);
  const toastFailure = useToastFailure();

  function undo(): void {
    dismiss(toast.id);
    toast.undo?.().catch(toastFailure);
  }

  return (
    <View className="min-h-12 flex-row items-center gap-2.5 rounded-2xl bg-primary pl-4">
      <Icon glyph={toast.icon} color="accentOnPrimary" />
      <Text color="onPrimary" className="flex-1 py-2.5 pr-3">
        {toast.message}
      </Text>
      {toast.undo && (
        <Pressable
          role="button"
          aria-label={`Undo ${toast.message}`}
          disabled={!settled}
          onPress={undo}
          className="justify-center self-stretch px-4 active:opacity-60"
        >
          <Text variant="strong" color="accentOnPrimary">
            Undo
          </Text>
        </Pressable>
      )}
    </View>
  );
}
