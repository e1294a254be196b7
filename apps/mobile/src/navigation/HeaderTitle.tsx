import type { ReactNode } from "react";

import { useWindowDimensions, View } from "react-native";

import { Text } from "../components/common/Text";

type Props = {
  title: string;
  subtitle: string;
  /** A native header gives a custom title no bounds, so it leaves room for the buttons itself. */
  buttonsWidth: number;
};

/** Two lines in a header, whose height does not follow the text size. */
export function HeaderTitle({
  title,
  subtitle,
  buttonsWidth,
}: Props): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <View accessible role="heading" style={{ maxWidth: width - buttonsWidth }}>
      <Text variant="heading" numberOfLines={1} allowFontScaling={false}>
        {title}
      </Text>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        allowFontScaling={false}
      >
        {subtitle}
      </Text>
    </View>
  );
}
