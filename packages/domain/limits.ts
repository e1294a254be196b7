/** Text limits count code points, as PostgreSQL does. */
export const LIMITS = {
  studentName: 40,
  userName: 80,
  noteText: 500,
  chartTitle: 80,
  goalLabel: 80,
  dayComment: 300,
  email: 254,
  shortestPassword: 10,
  longestPassword: 200,
  batchWrites: 100,
  bodyBytes: 1024 * 1024,
} as const;

export const DEFAULTS = {
  studentLimit: 40,
  reminderTime: "15:30",
  weeklyTarget: 80,
} as const;
