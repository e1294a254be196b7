let count = 0;

/** A uuid that is new on each call, and sorts after the ones before it. */
export function nextId() {
  count += 1;
  return `00000000-0000-4000-8000-${String(count).padStart(12, "0")}`;
}
