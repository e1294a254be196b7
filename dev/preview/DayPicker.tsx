import { type ReactElement, useState } from "react";

import { type Day, dayOf } from "@jotwren/domain/days";
import type { DayPickerProps } from "@jotwren/mobile/src/ports";
import dayjs from "dayjs";

import { BrowserDialog } from "./BrowserDialog";

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

export function DayPicker({
  value,
  range,
  onPick,
  onDismiss,
}: DayPickerProps): ReactElement {
  const [month, setMonth] = useState(dayjs(value).startOf("month"));
  const days = Array.from({ length: month.daysInMonth() }, (_, index) =>
    dayOf(month.add(index, "day").toDate()),
  );
  const isOff = (day: Day): boolean =>
    day < (range.from ?? day) || day > (range.to ?? day);

  return (
    <BrowserDialog title="Choose a date" onDismiss={onDismiss}>
      <nav>
        <button
          type="button"
          aria-label="Previous month"
          onClick={() => setMonth(month.subtract(1, "month"))}
        >
          ‹
        </button>
        <h3>{month.format("MMMM YYYY")}</h3>
        <button
          type="button"
          aria-label="Next month"
          onClick={() => setMonth(month.add(1, "month"))}
        >
          ›
        </button>
      </nav>
      <div className="calendar">
        {WEEKDAYS.map((weekday) => (
          <small key={weekday}>{weekday}</small>
        ))}
        {days.map((day) => (
          <button
            key={day}
            type="button"
            style={{ gridColumn: dayjs(day).day() + 1 }}
            aria-label={dayjs(day).format("MMMM D, YYYY")}
            aria-pressed={day === value}
            disabled={isOff(day)}
            onClick={() => onPick(day)}
          >
            {dayjs(day).date()}
          </button>
        ))}
      </div>
      <footer>
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
      </footer>
    </BrowserDialog>
  );
}
