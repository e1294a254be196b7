import type { LogbookState } from "../logbookTypes";

type Status = LogbookState["connection"];

export type Connection = {
  /** False until the phone has said, so that a launch offline counts no attempt. */
  hasNetwork(): boolean;
  reachesServer(): boolean;
  setNetwork(online: boolean): void;
  setReached(reached: boolean): void;
};

export function createConnection(show: (status: Status) => void): Connection {
  let network: boolean | null = null;
  let reached = true;

  function status(): Status {
    if (network === false) return "offline";
    return reached ? "online" : "unreachable";
  }

  return {
    hasNetwork: () => network === true,
    reachesServer: () => reached,
    setNetwork(online) {
      if (online === network) return;
      network = online;
      reached = true;
      show(status());
    },
    setReached(didReach) {
      if (didReach === reached) return;
      reached = didReach;
      show(status());
    },
  };
}
