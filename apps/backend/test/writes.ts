/** Thursday afternoon, UTC. */
export const NOW = "2026-10-08T15:00:00.000Z";
export const TODAY = "2026-10-08";

/** Three stamps in order. A write carries the middle one unless a test gives another. */
export const EARLIER = "2026-10-08T09:00:00.000Z";
export const WRITTEN_AT = "2026-10-08T10:00:00.000Z";
export const LATER = "2026-10-08T11:00:00.000Z";

export type Parent = { id: string };

export function studentWrite(fields = {}) {
  return {
    displayName: "Sam R.",
    createdAt: WRITTEN_AT,
    updatedAt: WRITTEN_AT,
    ...fields,
  };
}

export function noteWrite(student: Parent, fields = {}) {
  return {
    studentId: student.id,
    kind: "observation",
    text: "Asked for a break",
    date: TODAY,
    tough: false,
    before: null,
    after: null,
    intensity: null,
    createdAt: WRITTEN_AT,
    updatedAt: WRITTEN_AT,
    ...fields,
  };
}

export function chartWrite(student: Parent, fields = {}) {
  return {
    studentId: student.id,
    title: "Daily check-in",
    archived: false,
    updatedAt: WRITTEN_AT,
    ...fields,
  };
}

export function goalWrite(chart: Parent, fields = {}) {
  return {
    chartId: chart.id,
    label: "Raises a hand",
    order: 0,
    archived: false,
    updatedAt: WRITTEN_AT,
    ...fields,
  };
}

export function markWrite(goal: Parent & { chartId: string }, fields = {}) {
  return {
    chartId: goal.chartId,
    goalId: goal.id,
    date: TODAY,
    value: "met",
    updatedAt: WRITTEN_AT,
    ...fields,
  };
}

export function commentWrite(chart: Parent, fields = {}) {
  return {
    chartId: chart.id,
    date: TODAY,
    text: "A calm morning",
    updatedAt: WRITTEN_AT,
    ...fields,
  };
}

export function statusWrite(student: Parent, fields = {}) {
  return {
    studentId: student.id,
    date: TODAY,
    status: "absent",
    updatedAt: WRITTEN_AT,
    ...fields,
  };
}
