import { useEffect, useEffectEvent } from "react";

import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import type { SystemPickerProps } from "./systemPickerTypes";

/** The library's own component reopens the dialog on each render, which resets the user's choice. */
export function AndroidPicker({
  onPick,
  onDismiss,
  ...dialog
}: SystemPickerProps): null {
  const pick = useEffectEvent(onPick);
  const dismiss = useEffectEvent(onDismiss);
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...dialog,
      onValueChange: (_event, date) => pick(date),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    }),
  );

  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss(dialog.mode);
    };
  }, [dialog.mode]);

  return null;
}
