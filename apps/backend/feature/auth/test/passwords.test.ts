import { signInReplySchema } from "@jotwren/domain/signIn";
import { describe, expect, test } from "vitest";

import { resetPassword } from "../../../admin/accounts";
import { type Caller, callerOf, refusedAs } from "../../../test/caller";
import { openSchool, PASSWORD } from "../../../test/school";

const school = await openSchool();

const NEW_PASSWORD = "a much better one";

function changePassword(user: Caller, fields = {}) {
  const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };
  return user.post("/me/password", { ...change, ...fields });
}

function guessAtOnce(email: string, times: number) {
  return Promise.all(
    Array.from({ length: times }, () => school.logIn(email, "wrong")),
  );
}

describe("the limit on wrong passwords", () => {
  test("refuses even the right one after ten", async () => {
    const { email } = await school.newUser();
    await guessAtOnce(email, 10);

    expect(await school.logIn(email)).toMatchObject(
      refusedAs("rate_limited", "15 minutes"),
    );
  });

  test("lets only ten of many parallel guesses be checked", async () => {
    const { email } = await school.newUser();

    const replies = await guessAtOnce(email, 30);

    expect(replies.filter(({ status }) => status !== 429)).toHaveLength(10);
  });

  test("holds for an address without an account too", async () => {
    await guessAtOnce("nobody@school.example", 10);

    expect(await school.logIn("nobody@school.example")).toMatchObject(
      refusedAs("rate_limited", "15 minutes"),
    );
  });

  test("says in Retry-After how long is left", async () => {
    const { email } = await school.newUser();
    await guessAtOnce(email, 10);

    school.setClock("2026-10-08T15:14:30Z");

    expect((await school.logIn(email)).headers.get("Retry-After")).toBe("30");
  });

  test("ends after 15 minutes", async () => {
    const { email } = await school.newUser();
    await guessAtOnce(email, 11);

    school.setClock("2026-10-08T15:15:00Z");

    expect((await school.logIn(email)).status).toBe(200);
  });

  test("does not stop a colleague", async () => {
    const [teacher, colleague] = [
      await school.newUser(),
      await school.newUser(),
    ];
    await guessAtOnce(teacher.email, 11);

    expect((await school.logIn(colleague.email)).status).toBe(200);
  });

  test("starts afresh after the right password", async () => {
    const { email } = await school.newUser();
    await guessAtOnce(email, 9);
    await school.logIn(email);

    expect((await school.logIn(email, "wrong")).status).toBe(401);
  });

  test("is lifted by an administrator's reset", async () => {
    const { email } = await school.newUser();
    await guessAtOnce(email, 10);

    await resetPassword(school.db, email, NEW_PASSWORD);

    expect((await school.logIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  test("counts a wrong current password", async () => {
    const teacher = await school.newUser();
    await guessAtOnce(teacher.email, 9);

    await changePassword(teacher, { currentPassword: "wrong" });

    expect((await school.logIn(teacher.email)).status).toBe(429);
  });
});

describe("changing the password", () => {
  test.each([
    ["new", NEW_PASSWORD, 200],
    ["old", PASSWORD, 401],
  ])(
    "makes a login with the %s one (%s) give %i",
    async (_, password, status) => {
      const teacher = await school.newUser();

      await changePassword(teacher);

      expect((await school.logIn(teacher.email, password)).status).toBe(status);
    },
  );

  test("gives a new sign-in", async () => {
    const teacher = await school.newUser();

    const { accessToken } = signInReplySchema.parse(
      (await changePassword(teacher)).body,
    );

    expect((await callerOf(school.app, accessToken).get("/me")).status).toBe(
      200,
    );
  });

  test("ends all earlier sign-ins", async () => {
    const phone = await school.newUser();
    const tablet = await school.signIn(phone.email);

    await changePassword(phone);

    expect((await phone.get("/me")).status).toBe(401);
    expect((await tablet.get("/me")).status).toBe(401);
  });

  test.each([
    ["currentPassword", "wrong"],
    ["newPassword", "too short"],
  ])("refuses %s %j as invalid", async (field, value) => {
    const teacher = await school.newUser();

    const reply = await changePassword(teacher, { [field]: value });

    expect(reply).toMatchObject(refusedAs("invalid", field));
  });
});

test("an accented password works however the keyboard encodes it", async () => {
  const { email } = await school.newUser();
  await resetPassword(school.db, email, "crème brûlée".normalize("NFC"));

  const reply = await school.logIn(email, "crème brûlée".normalize("NFD"));

  expect(reply.status).toBe(200);
});

test("a login that a reset overtakes is refused", async () => {
  const { email } = await school.newUser();

  const reply = await school.overtake(
    () => school.logIn(email),
    (tx) => resetPassword(tx, email, NEW_PASSWORD),
  );

  expect(reply).toMatchObject(refusedAs("unauthorized"));
});
