import { type PropsWithChildren, type ReactNode, useEffect } from "react";

import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { BackHandler, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "../../theme/usePalette";
import { Button } from "./Button";
import { useCoverScreen } from "./SheetHost";
import { Text } from "./Text";

const SLIDE = { duration: 220 };

type Props = PropsWithChildren<{ title: string; onClosed(): void }>;

/**
 * Rises when it is mounted, and calls `onClosed` once it has slid away. Its children are drawn
 * outside the navigator, and close it with `useBottomSheet().forceClose`.
 */
export function Sheet({ title, onClosed, children }: Props): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useCoverScreen();
  // A keyboard left over from the screen behind would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <BottomSheet
        // Otherwise VoiceOver reads the whole sheet as one element.
        accessible={false}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        animationConfigs={SLIDE}
        topInset={insets.top + 12}
        onClose={onClosed}
        backdropComponent={Backdrop}
        backgroundStyle={{ backgroundColor: palette.surface, borderRadius: 24 }}
        handleIndicatorStyle={{ backgroundColor: palette.disabled, width: 40 }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="px-4" style={{ paddingBottom: insets.bottom + 20 }}>
            <SheetTitle title={title} />
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function SheetTitle({ title }: { title: string }): ReactNode {
  const { forceClose } = useBottomSheet();

  useEffect(() => {
    const backButton = BackHandler.addEventListener("hardwareBackPress", () => {
      forceClose();
      return true;
    });
    return () => backButton.remove();
  }, [forceClose]);

  return (
    <View className="mb-2 flex-row items-center gap-2">
      <Text role="heading" variant="title" className="flex-1">
        {title}
      </Text>
      <Button label="Done" look="link" className="-mr-2" onPress={forceClose} />
    </View>
  );
}
