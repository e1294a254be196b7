import type { ReactNode } from "react";

import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from "react-native-keyboard-controller";

/** Keeps the focused field clear of the keyboard. */
export function FormScroll(props: KeyboardAwareScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      // In the default mode, Android will not scroll a form that is shorter than the screen.
      mode="layout"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
