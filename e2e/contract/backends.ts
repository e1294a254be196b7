import { randomUUID } from "node:crypto";

import type { SharedRole } from "@jotwren/backend/admin/sharing";
import { openSchool, PASSWORD } from "@jotwren/backend/test/school";
import {
  chartWrite,
  goalWrite,
  NOW,
  studentWrite,
} from "@jotwren/backend/test/writes";
import { signInReplySchema } from "@jotwren/domain/signIn";
import type { SyncPorts } from "@jotwren/sync/ports";
import { createFakeApi } from "@jotwren/sync/test/fakeApi";
import axios from "axios";
import { beforeEach } from "vitest";

type Account = { id: string; email: string };

type Backend = {
  name: string;
  server: SyncPorts["server"];
  setClock(instant: string): void;
  addUser(displayName: string): Promise<Account>;
  share(
    student: { id: string },
    user: Account,
    role: SharedRole,
  ): Promise<void>;
};

function fakeBackend(): Backend {
  let now = NOW;
  const api = createFakeApi(() => new Date(now));
  function setClock(instant: string) {
    now = instant;
  }
  beforeEach(() => setClock(NOW));

  return {
    name: "the fake API",
    server: { adapter: api.adapter },
    setClock,
    addUser: async (displayName) => api.addUser({ displayName }, PASSWORD),
    share: async (student, user, role) => api.share(student, user, role),
  };
}

async function realBackend(): Promise<Backend> {
  const { url, setClock, newUser, share } = await openSchool();
  return {
    name: "the real server",
    server: { baseURL: url },
    setClock,
    addUser: newUser,
    share,
  };
}

function withHelpers({ name, server, setClock, addUser, share }: Backend) {
  function httpWith(accessToken: string) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return axios.create({
      ...server,
      headers,
      proxy: false,
      validateStatus: null,
    });
  }
  const visitor = httpWith("none");

  async function newUser(displayName = "Ms. Rivera") {
    const { email } = await addUser(displayName);
    const reply = await visitor.post("/auth/login", {
      email,
      password: PASSWORD,
    });
    const { user, accessToken, refreshToken } = signInReplySchema.parse(
      reply.data,
    );
    const http = httpWith(accessToken);

    async function add<Write extends object>(collection: string, write: Write) {
      const id = randomUUID();
      await http.put(`/${collection}/${id}`, write, {
        validateStatus: (status) => status === 200,
      });
      return { ...write, id };
    }
    return { user, refreshToken, http, add };
  }

  async function teacherWithGoal() {
    const teacher = await newUser();
    const sam = await teacher.add("students", studentWrite());
    const chart = await teacher.add("charts", chartWrite(sam));
    const goal = await teacher.add("goals", goalWrite(chart));
    return { ...teacher, sam, chart, goal };
  }

  async function newColleague(student: { id: string }, role: SharedRole) {
    const colleague = await newUser("Mr. Okafor");
    await share(student, colleague.user, role);
    return colleague;
  }

  return {
    name,
    setClock,
    visitor,
    httpWith,
    newUser,
    teacherWithGoal,
    newColleague,
  };
}

/** For `describe.each`. What the phone's tests assume of the fake must hold of the real server too. */
export async function bothBackends() {
  return [fakeBackend(), await realBackend()].map(withHelpers);
}

export function refusal(status: number, code: string) {
  return { status, data: { error: { code } } };
}
