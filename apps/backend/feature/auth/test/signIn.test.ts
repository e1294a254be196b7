import { signInReplySchema, tokensSchema } from "@jotwren/domain/signIn";
import { createDecoder, createSigner } from "fast-jwt";
import { describe, expect, test } from "vitest";

import { callerOf, refusedAs } from "../../../test/caller";
import { openSchool, PASSWORD } from "../../../test/school";

const school = await openSchool();

function refresh({ refreshToken }: { refreshToken: string }) {
  return school.visitor.post("/auth/refresh", { refreshToken });
}

function logOut({ refreshToken }: { refreshToken: string }) {
  return school.visitor.post("/auth/logout", { refreshToken });
}

describe("logging in", () => {
  test("gives only two tokens with the user", async () => {
    const { email } = await school.newUser();

    const { body } = await school.logIn(email);

    expect(body).toEqual(signInReplySchema.parse(body));
  });

  test("ignores the case and outer spaces of the address", async () => {
    const { email } = await school.newUser();

    const reply = await school.logIn(` ${email.toUpperCase()} `);

    expect(reply.body).toMatchObject({ user: { email } });
  });

  test("refuses a wrong password", async () => {
    const { email } = await school.newUser();

    expect(await school.logIn(email, "wrong")).toMatchObject(
      refusedAs("unauthorized"),
    );
  });

  test("answers an unknown address as it does a wrong password", async () => {
    const { email } = await school.newUser();

    const wrongPassword = await school.logIn(email, "wrong");
    const unknownAddress = await school.logIn("nobody@school.example");

    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test("stores no secret as it was sent", async () => {
    const { email } = await school.newUser();

    const { refreshToken } = await school.signIn(email);

    const stored = await school.everythingStored();
    expect(stored).not.toContain(refreshToken);
    expect(stored).not.toContain(PASSWORD);
  });
});

describe("an access token", () => {
  test.each([
    ["2026-10-08T15:14:59Z", 200],
    ["2026-10-08T15:15:00Z", 401],
  ])("made at 15:00 and used at %s gives %i", async (later, status) => {
    const teacher = await school.newUser();

    school.setClock(later);

    expect((await teacher.get("/me")).status).toBe(status);
  });

  test.each([
    [
      "another secret",
      createSigner({ key: "the secret of some other server" }),
    ],
    ["no signature", createSigner({ algorithm: "none" })],
  ])("is refused with %s", async (_, sign) => {
    const { accessToken } = await school.newUser();
    const forged = sign(createDecoder()(accessToken));

    const reply = await callerOf(school.app, forged).get("/me");

    expect(reply).toMatchObject(refusedAs("unauthorized"));
  });
});

describe("a refresh token", () => {
  test("gives a working access token", async () => {
    const teacher = await school.newUser();
    school.setClock("2026-10-09T08:00:00Z");

    const { body } = await refresh(teacher);

    const { accessToken } = tokensSchema
      .pick({ accessToken: true })
      .parse(body);
    expect((await callerOf(school.app, accessToken).get("/me")).status).toBe(
      200,
    );
  });

  test("works again after a reply was lost", async () => {
    const teacher = await school.newUser();
    await refresh(teacher);

    expect((await refresh(teacher)).status).toBe(200);
  });

  test("ends after 90 days without use", async () => {
    const teacher = await school.newUser();

    school.setClock("2027-01-06T15:00:00Z");

    expect(await refresh(teacher)).toMatchObject(refusedAs("unauthorized"));
  });

  test("gets 90 more days each time it is used", async () => {
    const teacher = await school.newUser();
    school.setClock("2027-01-06T14:59:00Z");
    await refresh(teacher);

    school.setClock("2027-04-06T14:58:00Z");

    expect((await refresh(teacher)).status).toBe(200);
  });
});

describe("logging out", () => {
  test("ends the access token at once", async () => {
    const teacher = await school.newUser();

    await logOut(teacher);

    expect(await teacher.get("/me")).toMatchObject(refusedAs("unauthorized"));
  });

  test("ends the refresh token", async () => {
    const teacher = await school.newUser();

    await logOut(teacher);

    expect(await refresh(teacher)).toMatchObject(refusedAs("unauthorized"));
  });

  test("leaves the user's other phone signed in", async () => {
    const phone = await school.newUser();
    const tablet = await school.signIn(phone.email);

    await logOut(tablet);

    expect((await phone.get("/me")).status).toBe(200);
  });

  test("can be repeated", async () => {
    const teacher = await school.newUser();
    await logOut(teacher);

    expect((await logOut(teacher)).body).toEqual({ ok: true });
  });
});
