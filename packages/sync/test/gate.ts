function signal() {
  let raise = () => {};
  const raised = new Promise<void>((resolve) => {
    raise = resolve;
  });
  return { raised, raise };
}

export type Gate = ReturnType<typeof createGate>;

/** Stops whatever calls `pass` until the test calls `release`. */
export function createGate() {
  const arrival = signal();
  const opening = signal();
  return {
    reached: arrival.raised,
    release: opening.raise,
    pass() {
      arrival.raise();
      return opening.raised;
    },
  };
}
