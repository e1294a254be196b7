import type { PropsWithChildren, ReactNode } from "react";

import CircleAlert from "lucide-react-native/icons/circle-alert";
import { ScrollView } from "react-native";

import { Button } from "../common/Button";
import { Placard } from "../common/Placard";

type Props = PropsWithChildren<{ title: string; onRetry(): void }>;

export function TroubleScreen({ title, onRetry, children }: Props): ReactNode {
  return (
    <ScrollView
      className="flex-1 bg-canvas"
      contentContainerClassName="grow justify-center py-8"
    >
      <Placard
        icon={CircleAlert}
        title={title}
        message="Nothing that you saved has been discarded."
      >
        <Button label="Try again" onPress={onRetry} />
        {children}
      </Placard>
    </ScrollView>
  );
}
