import type { SettingsChange, User } from "./user";

/** When each setting was last changed. Changes are partial, so one stamp would not do. */
export type SettingStamps = Record<string, string>;

type StampedUser = { user: User; stamps: SettingStamps };

/** For each setting the later change wins, so a request that arrives late undoes nothing. */
export function mergeSettings(
  { user, stamps }: StampedUser,
  { updatedAt, ...settings }: SettingsChange,
  now: Date,
): StampedUser {
  const stamp = updatedAt ?? laterOf(now.toISOString(), user.updatedAt);
  const winners = Object.entries(settings).filter(
    ([name]) => stamp >= (stamps[name] ?? ""),
  );
  return {
    user: {
      ...user,
      ...Object.fromEntries(winners),
      updatedAt: laterOf(stamp, user.updatedAt),
    },
    stamps: {
      ...stamps,
      ...Object.fromEntries(winners.map(([name]) => [name, stamp])),
    },
  };
}

function laterOf(stamp: string, other: string | null): string {
  return other !== null && other > stamp ? other : stamp;
}
