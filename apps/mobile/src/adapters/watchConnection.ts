import type { Unsubscribe } from "@jotwren/sync/ports";
import NetInfo from "@react-native-community/netinfo";

import { watchForeground } from "./watchForeground";

// Otherwise NetInfo polls a Google address on iOS. Configuring drops its listeners, so it is done once.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(
  listener: (online: boolean) => void,
): Unsubscribe {
  let reported: boolean | undefined;

  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    // Null means that the phone cannot tell, and then a request is worth trying.
    const online = isConnected !== false;
    if (online === reported) return;
    reported = online;
    listener(online);
  });
  // iOS reports no changes while the app is in the background.
  const stopRefreshing = watchForeground(NetInfo.refresh);

  return () => {
    stopListening();
    stopRefreshing();
  };
}
