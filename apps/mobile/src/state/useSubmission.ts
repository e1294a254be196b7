import { useRef, useState } from "react";

import { useExplainFailure } from "./failures";

export type Submission = {
  busy: boolean;
  /** Why the last run failed, in words for the user. */
  failure: string | null;
  /** Does nothing while another run is under way, so that a double tap acts once. */
  run(action: () => Promise<unknown>): Promise<void>;
};

export function useSubmission(): Submission {
  const explain = useExplainFailure();
  // A second tap can come before the render that shows `busy`.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function run(action: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await action();
    } catch (error) {
      setFailure(explain(error));
    }
    running.current = false;
    setBusy(false);
  }

  return { busy, failure, run };
}
