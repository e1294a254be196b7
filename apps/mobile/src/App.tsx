import "../global.css";

import { type ReactNode, useEffect, useState } from "react";

import { createClient } from "@jotwren/sync/client";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { AccountSwitch } from "./components/app/AccountSwitch";
import { CrashBoundary } from "./components/app/CrashBoundary";
import type { Ports } from "./ports";
import { ClientContext, PortsContext } from "./state/contexts";

export function App({ ports }: { ports: Ports }): ReactNode {
  const [client] = useState(() => createClient(ports));

  useEffect(() => {
    void client.start();
    return () => client.stop();
  }, [client]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PortsContext value={ports}>
            <ClientContext value={client}>
              <StatusBar style="auto" />
              <CrashBoundary>
                <AccountSwitch />
              </CrashBoundary>
            </ClientContext>
          </PortsContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
