/** A Thursday. Each test starts at 10:00 on it, in the computer's own zone. */
export const TODAY = "2026-10-08";
export const YESTERDAY = "2026-10-07";
