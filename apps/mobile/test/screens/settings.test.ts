import { screen } from "@testing-library/react-native";

import { button, fill, happen, hold, tap, toggle } from "../actions";
import { pick } from "../fakePickers";
import { openApp, school } from "../openApp";

async function onSettings(place = school()) {
  await openApp(place.phone, place.teacher);
  await tap("Settings");
  return place;
}

describe("the reminder", () => {
  const REMINDER = "End-of-day reminder";

  test("is for 15:30 unless changed", async () => {
    const { phone } = await onSettings();

    await toggle(REMINDER);

    expect(phone.reminders.scheduled().time).toBe("15:30");
  });

  test("moves with its time", async () => {
    const { phone } = await onSettings();
    await toggle(REMINDER);
    await tap(/^Time/);

    await pick("14:45");

    expect(phone.reminders.scheduled().time).toBe("14:45");
  });

  test.each([
    ["turning it off", () => toggle(REMINDER)],
    ["signing out", () => tap("Sign out")],
  ])("is cancelled by %s", async (_, action) => {
    const { phone } = await onSettings();
    await toggle(REMINDER);

    await action();

    expect(phone.reminders.scheduled()).toBeNull();
  });

  test("reverts its toggle when permission is denied", async () => {
    const { phone } = await onSettings();
    phone.reminders.denyWhenAsked();

    await toggle(REMINDER);

    expect(screen.getByLabelText(REMINDER)).not.toBeChecked();
  });

  test("offers the system's settings when permission is denied", async () => {
    const { phone } = await onSettings();
    phone.reminders.denyWhenAsked();
    await toggle(REMINDER);

    await tap("Open phone settings");

    expect(phone.openSystemSettings).toHaveBeenCalled();
  });

  test("is restored on signing in where notifications are allowed", async () => {
    const { phone, teacher } = school({
      reminderOn: true,
      reminderTime: "16:00",
    });
    phone.reminders.setPermission("granted");

    await openApp(phone, teacher);

    expect(phone.reminders.scheduled().time).toBe("16:00");
  });

  test("asks for permission from Home on a new phone", async () => {
    const { phone, teacher } = school({
      reminderOn: true,
      reminderTime: "16:00",
    });
    await openApp(phone, teacher);

    await tap("Allow notifications");

    expect(phone.reminders.scheduled().time).toBe("16:00");
  });
});

describe("the school year", () => {
  test("set offline reaches the server later", async () => {
    const { api, phone, teacher } = await onSettings();
    await happen(phone.goOffline);
    await tap("First day, Not set");
    await pick("2026-08-24");

    await happen(phone.goOnline);

    expect(api.userFor(teacher).schoolYearStart).toBe("2026-08-24");
  });

  test("can be unset", async () => {
    const { api, teacher } = await onSettings(
      school({ schoolYearStart: "2026-08-24" }),
    );

    await tap("Clear first day");

    expect(api.userFor(teacher).schoolYearStart).toBeNull();
  });

  test("cannot start after it ends", async () => {
    await onSettings(school({ schoolYearEnd: "2026-06-10" }));
    await tap(/^First day/);

    await pick("2026-08-24");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "The school year must end after it starts.",
    );
  });
});

describe("signing out offline with a note unsent", () => {
  async function signOut(answer) {
    const { phone, teacher } = school();
    await openApp(phone, teacher);
    await happen(phone.goOffline);
    await hold("Sam R.");
    await tap("Settings");
    phone.confirm.mockResolvedValueOnce(answer);
    await tap("Sign out");
    return phone;
  }

  test("offers to stay signed in", async () => {
    const phone = await signOut(false);

    expect(phone.confirm).toHaveBeenCalledWith(
      expect.objectContaining({
        cancelLabel: "Stay signed in",
        confirmLabel: "Discard 1 and sign out",
      }),
    );
    expect(button("Sign out")).toBeVisible();
  });

  test("clears the phone once the user agrees", async () => {
    const phone = await signOut(true);

    expect([...phone.storage.values.keys()]).toEqual([]);
  });
});

describe("changing the password", () => {
  async function changePassword(
    current,
    next = "a longer secret",
    repeated = next,
  ) {
    await tap("Change password");
    await fill("Current password", current);
    await fill("New password", next);
    await fill("New password again", repeated);
    await tap("Save password");
  }

  test("says when it is done", async () => {
    const { teacher } = await onSettings();

    await changePassword(teacher.password);

    expect(screen.getByText("Password changed")).toBeVisible();
  });

  test("names a wrong current password", async () => {
    await onSettings();

    await changePassword("a guess");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "That isn't your current password.",
    );
  });

  test("catches a slip in the new one", async () => {
    const { teacher } = await onSettings();

    await changePassword(
      teacher.password,
      "a longer secret",
      "a longer secert",
    );

    expect(screen.getByRole("alert")).toHaveTextContent(
      "The two new passwords differ.",
    );
  });

  test("says that it needs a connection", async () => {
    const { phone, teacher } = await onSettings();
    await happen(phone.goOffline);

    await changePassword(teacher.password);

    expect(screen.getByRole("alert")).toHaveTextContent(/needs a connection/);
  });
});

describe("a request for deletion", () => {
  test("shows its date once it is sent", async () => {
    await onSettings();

    await tap("Request deletion");

    expect(
      screen.getByText(/You requested deletion on Oct 8, 2026/),
    ).toBeVisible();
  });

  test("is not sent unless confirmed", async () => {
    const { api, phone, teacher } = await onSettings();
    phone.confirm.mockResolvedValueOnce(false);

    await tap("Request deletion");

    expect(api.userFor(teacher).deletionRequestedAt).toBeNull();
  });

  test("made offline says that it was not sent", async () => {
    const { phone } = await onSettings();
    await happen(phone.goOffline);

    await tap("Request deletion");

    expect(screen.getByRole("alert")).toHaveTextContent(/was not sent/);
  });
});
