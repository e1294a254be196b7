import { type ReactElement, useState } from "react";

import type { TimePickerProps } from "@jotwren/mobile/src/ports";

import { BrowserDialog } from "./BrowserDialog";

export function TimePicker({
  value,
  onPick,
  onDismiss,
}: TimePickerProps): ReactElement {
  const [time, setTime] = useState(value);

  return (
    <BrowserDialog title="Choose a time" onDismiss={onDismiss}>
      <input
        type="time"
        aria-label="Time"
        value={time}
        onChange={(event) => setTime(event.target.value)}
      />
      <footer>
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
        <button
          type="button"
          disabled={time === ""}
          onClick={() => onPick(time)}
        >
          OK
        </button>
      </footer>
    </BrowserDialog>
  );
}
