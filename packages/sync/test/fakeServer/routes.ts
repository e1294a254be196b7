import { batchSchema } from "@jotwren/domain/batch";
import { chartWriteSchema, goalWriteSchema } from "@jotwren/domain/chart/chart";
import {
  dayCommentWriteSchema,
  dayStatusWriteSchema,
  markWriteSchema,
} from "@jotwren/domain/chart/dayRecords";
import { shiftDay } from "@jotwren/domain/days";
import { noteWriteSchema } from "@jotwren/domain/note";
import { isStampAhead } from "@jotwren/domain/refusal";
import { mergeSettings } from "@jotwren/domain/settingsMerge";
import {
  credentialsSchema,
  passwordChangeSchema,
  tokensSchema,
} from "@jotwren/domain/signIn";
import { studentWriteSchema } from "@jotwren/domain/student";
import {
  findSchoolYearProblem,
  settingsChangeSchema,
  type User,
} from "@jotwren/domain/user";
import type { ZodType } from "zod";

import { createAccounts } from "./accounts";
import { createRecordStore, utcDay } from "./records";
import { type Reply, refuse, replyFrom, requireValid } from "./refusals";
import { createRoster } from "./roster";

export type ApiRequest = { method: string; path: string; body: unknown };

const UUID = /[\da-f-]{36}/;
const refreshSchema = tokensSchema.pick({ refreshToken: true });

/** The routes that the phone calls, in memory. e2e/contract holds them to the real ones. */
export function createFakeServer(now: () => Date) {
  const accounts = createAccounts(now);
  const roster = createRoster();
  const records = createRecordStore(roster, now);

  const settingStamps = new Map();

  function changeSettings(user: User, body: unknown) {
    const change = requireValid(settingsChangeSchema, body);
    const stored = { user, stamps: settingStamps.get(user.id) ?? {} };
    const merged = mergeSettings(stored, change, now());
    const latestToday = shiftDay(utcDay(now().toISOString()), 1);
    const problem = findSchoolYearProblem(merged.user, latestToday);
    if (problem) refuse("invalid", `${problem.field}: ${problem.message}`);
    settingStamps.set(user.id, merged.stamps);
    return Object.assign(user, merged.user);
  }

  function batch(user: User, body: unknown) {
    const results: Reply[] = [];
    for (const { op, path, payload } of requireValid(batchSchema, body)
      .writes) {
      const method = op === "delete" ? "DELETE" : "PUT";
      const result = replyFrom(() =>
        route(user, { method, path, body: payload }),
      );
      results.push(result);
      if (result.status !== 200) break;
    }
    return { results };
  }

  function route(user: User, { method, path, body }: ApiRequest): unknown {
    // No route takes more than one query parameter.
    const [pathname = "", parameter = ""] = path.split(/\?\w+=/);
    const id = pathname.match(UUID)?.[0] ?? "";

    function write<Write extends { updatedAt: string }>(
      schema: ZodType<Write>,
    ) {
      const parsed = requireValid(schema, body);
      if (isStampAhead(parsed.updatedAt, now())) {
        refuse("clock_ahead", "This phone's clock is set too far ahead.");
      }
      return parsed;
    }

    switch (`${method} ${pathname.replace(UUID, ":id")}`) {
      case "GET /me":
        return user;
      case "PATCH /me":
        return changeSettings(user, body);
      case "POST /me/password":
        return accounts.changePassword(
          user,
          requireValid(passwordChangeSchema, body),
        );
      case "POST /me/deletion-request":
        user.deletionRequestedAt ??= now().toISOString();
        return user;
      case "GET /students":
        return roster.listFor(user.id);
      case "PUT /students/:id":
        return roster.put(user, id, write(studentWriteSchema));
      case "DELETE /students/:id":
        return roster.remove(user, id);
      case "GET /students/:id/changes":
        return records.changes(user, id, Number(parameter));
      case "PUT /notes/:id":
        return records.putNote(user, id, write(noteWriteSchema));
      case "DELETE /notes/:id":
        return records.deleteNote(user, id, parameter);
      case "PUT /charts/:id":
        return records.putChart(user, id, write(chartWriteSchema));
      case "PUT /goals/:id":
        return records.putGoal(user, id, write(goalWriteSchema));
      case "PUT /marks":
        return records.putMark(user, write(markWriteSchema));
      case "PUT /day-comments":
        return records.putDayComment(user, write(dayCommentWriteSchema));
      case "PUT /day-statuses":
        return records.putDayStatus(user, write(dayStatusWriteSchema));
      case "POST /batch":
        return batch(user, body);
      default:
        return refuse("not_found", "There is no such route.");
    }
  }

  function answer(request: ApiRequest, accessToken: string): Reply {
    return replyFrom(() => {
      switch (`${request.method} ${request.path}`) {
        case "POST /auth/login":
          return accounts.logIn(requireValid(credentialsSchema, request.body));
        case "POST /auth/refresh":
          return accounts.refresh(
            requireValid(refreshSchema, request.body).refreshToken,
          );
        case "POST /auth/logout":
          return accounts.logOut(
            requireValid(refreshSchema, request.body).refreshToken,
          );
        default:
          return route(accounts.userOf(accessToken), request);
      }
    });
  }

  return { accounts, roster, records, answer };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
