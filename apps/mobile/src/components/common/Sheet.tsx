import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
} from "react";

import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { BackHandler, Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSettled } from "../../state/useSettled";
import { announce } from "../../words/announce";
import { Button } from "./Button";
import { useCoverScreen } from "./SheetHost";
import { Text } from "./Text";

const SLIDE = { duration: 220 };
const TALLEST_SHARE_OF_SCREEN = 0.86;

// By default, screen readers take the whole sheet for one slider.
const UNSPOKEN = {
  accessible: false,
  accessibilityLabel: null,
  accessibilityRole: null,
  accessibilityHint: null,
};

type Props = PropsWithChildren<{ title: string; onClosed(): void }>;

/**
 * Rises when it is mounted, and calls `onClosed` once it has slid away. Its children are drawn
 * outside the navigator, and close it with `useBottomSheet().forceClose`.
 */
export function Sheet({ title, onClosed, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const Handle = useCallback(() => <TitleBar title={title} />, [title]);
  useCoverScreen();
  // A keyboard left over from the screen behind would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => announce(title), [title]);

  return (
    <Portal>
      <BottomSheet
        {...UNSPOKEN}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        animationConfigs={SLIDE}
        topInset={insets.top + 12}
        maxDynamicContentSize={height * TALLEST_SHARE_OF_SCREEN}
        onClose={onClosed}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <Body>{children}</Body>
      </BottomSheet>
    </Portal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const settled = useSettled();
  return (
    <BottomSheetBackdrop
      {...props}
      {...UNSPOKEN}
      // Until then, a tap only sends the sheet to its open position.
      pressBehavior={settled ? "close" : 0}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

// The library's own background is read out by screen readers as a slider.
function Background(): ReactNode {
  return (
    <View
      pointerEvents="none"
      className="absolute inset-0 rounded-t-3xl bg-surface"
    />
  );
}

function Body({ children }: PropsWithChildren): ReactNode {
  const { forceClose } = useBottomSheet();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        className="px-4"
        style={{ paddingBottom: insets.bottom + 20 }}
        onAccessibilityEscape={forceClose}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

function TitleBar({ title }: { title: string }): ReactNode {
  const { forceClose } = useBottomSheet();

  useEffect(() => {
    const backButton = BackHandler.addEventListener("hardwareBackPress", () => {
      forceClose();
      return true;
    });
    return () => backButton.remove();
  }, [forceClose]);

  return (
    <View className="pb-1 pl-4 pr-2 pt-2" onAccessibilityEscape={forceClose}>
      <View className="h-1 w-10 self-center rounded-full bg-disabled" />
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        <Button label="Done" look="link" onPress={forceClose} />
      </View>
    </View>
  );
}
