/** Keeps the value already held when the next one says the same, so that nothing is stored or drawn again. */
export function keepIfSame<Value>(held: Value | undefined, next: Value): Value {
  if (held === undefined) return next;
  return JSON.stringify(held) === JSON.stringify(next) ? held : next;
}
