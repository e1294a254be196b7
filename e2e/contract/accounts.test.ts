import { PASSWORD } from "@jotwren/backend/test/school";
import { NOW } from "@jotwren/backend/test/writes";
import { describe, expect, test } from "vitest";

import { bothBackends, refusal } from "./backends";

const NEW_PASSWORD = "a much better one";

describe.each(await bothBackends())(
  "$name",
  ({ visitor, httpWith, newUser, setClock }) => {
    test("a new user has the default settings", async () => {
      const { http, user } = await newUser();

      const { data } = await http.get("/me");

      expect(data).toEqual({
        id: user.id,
        email: user.email,
        displayName: "Ms. Rivera",
        schoolYearStart: null,
        schoolYearEnd: null,
        reminderOn: false,
        reminderTime: "15:30",
        studentLimit: 40,
        deletionRequestedAt: null,
        updatedAt: null,
      });
    });

    test("a reply tells the server's time", async () => {
      const { headers } = await visitor.get("/me");

      expect(headers.date).toBe(new Date(NOW).toUTCString());
    });

    test("a wrong password is refused in words for the user", async () => {
      const { user } = await newUser();

      const { data } = await visitor.post("/auth/login", {
        email: user.email,
        password: "wrong",
      });

      expect(data).toEqual({
        error: {
          code: "unauthorized",
          message: "That e-mail or password isn't right.",
        },
      });
    });

    test("an access token runs out after 15 minutes", async () => {
      const { http } = await newUser();

      setClock("2026-10-08T15:16:00.000Z");

      expect(await http.get("/me")).toMatchObject(refusal(401, "unauthorized"));
    });

    test("a refresh gives a working access token", async () => {
      const { refreshToken } = await newUser();
      setClock("2026-10-08T15:16:00.000Z");

      const { data } = await visitor.post("/auth/refresh", { refreshToken });

      expect(await httpWith(data.accessToken).get("/me")).toMatchObject({
        status: 200,
      });
    });

    test("a refresh is refused after signing out", async () => {
      const { refreshToken } = await newUser();
      await visitor.post("/auth/logout", { refreshToken });

      const reply = await visitor.post("/auth/refresh", { refreshToken });

      expect(reply).toMatchObject(refusal(401, "unauthorized"));
    });

    test("a change of password swaps the old sign-in for a new one", async () => {
      const { http } = await newUser();

      const { data } = await http.post("/me/password", {
        currentPassword: PASSWORD,
        newPassword: NEW_PASSWORD,
      });

      expect(await http.get("/me")).toMatchObject({ status: 401 });
      expect(await httpWith(data.accessToken).get("/me")).toMatchObject({
        status: 200,
      });
    });

    test("a wrong current password is not a 401", async () => {
      const { http } = await newUser();

      const { data } = await http.post("/me/password", {
        currentPassword: "wrong",
        newPassword: NEW_PASSWORD,
      });

      expect(data).toEqual({
        error: {
          code: "invalid",
          message: "currentPassword: That isn't your current password.",
        },
      });
    });

    test("a change of settings keeps the fields that it leaves out", async () => {
      const { http } = await newUser();
      await http.patch("/me", { schoolYearStart: "2026-08-17" });

      const { data } = await http.patch("/me", { reminderOn: true });

      expect(data).toMatchObject({
        schoolYearStart: "2026-08-17",
        reminderOn: true,
      });
    });

    test("an older change of settings wins only the fields that no later one set", async () => {
      const { http } = await newUser();
      await http.patch("/me", { reminderTime: "16:00", updatedAt: NOW });

      const { data } = await http.patch("/me", {
        reminderOn: true,
        reminderTime: "14:00",
        updatedAt: "2026-10-01T09:00:00Z",
      });

      expect(data).toMatchObject({ reminderOn: true, reminderTime: "16:00" });
    });

    test("a school year that starts next month is refused", async () => {
      const { http } = await newUser();

      const reply = await http.patch("/me", { schoolYearStart: "2026-11-02" });

      expect(reply).toMatchObject(refusal(400, "invalid"));
    });

    test("a deletion request gives the user with its date", async () => {
      const { http, user } = await newUser();

      const { data } = await http.post("/me/deletion-request");

      expect(data).toEqual({ ...user, deletionRequestedAt: NOW });
    });
  },
);
