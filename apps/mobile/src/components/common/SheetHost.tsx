import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from "react";

import { PortalProvider } from "@gorhom/portal";
import { View } from "react-native";

import { useRequiredContext } from "../../state/useRequiredContext";

const CoverContext = createContext<((covered: boolean) => void) | null>(null);

/** Draws sheets above its children, native headers included. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [covered, setCovered] = useState(false);
  return (
    <CoverContext value={setCovered}>
      <PortalProvider>
        <View aria-hidden={covered} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </CoverContext>
  );
}

/** Keeps screen readers out of the screen behind, while the caller is mounted. */
export function useCoverScreen(): void {
  const setCovered = useRequiredContext(CoverContext);
  useEffect(() => {
    setCovered(true);
    return () => setCovered(false);
  }, [setCovered]);
}
