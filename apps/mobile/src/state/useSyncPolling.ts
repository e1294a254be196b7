import { useCallback } from "react";

import { useFocusEffect } from "@react-navigation/native";

import { useLogbook } from "./contexts";

const POLL_MS = 30_000;

/** Syncs twice a minute while the screen is in front. */
export function useSyncPolling(): void {
  const logbook = useLogbook();
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => logbook.sync(), POLL_MS);
      return () => clearInterval(timer);
    }, [logbook]),
  );
}
