import type { Queryable } from "@jotwren/database/connect";
import type { User } from "@jotwren/domain/user";

export type Clock = { now(): Date };

/** What routes and services are built from. */
export type Deps = { db: Queryable; clock: Clock };

/** The Hono environment of every route behind the bearer check. */
export type SignedIn = { Variables: { user: User } };
