import { screen } from "@testing-library/react-native";

import { button, fill, happen, hold, pass, tap } from "../actions";
import { openApp, school } from "../openApp";

async function signIn({ email, password }) {
  await fill("E-mail", email);
  await fill("Password", password);
  await tap("Sign in");
}

test("an e-mail address works however it is cased or padded", async () => {
  const { phone, teacher } = school();
  await openApp(phone);

  await signIn({ ...teacher, email: " Teacher@School.example " });

  expect(button("Sam R.")).toBeVisible();
});

test("a wrong password shows an inline error", async () => {
  const { phone, teacher } = school();
  await openApp(phone);

  await signIn({ ...teacher, password: "a guess" });

  expect(screen.getByRole("alert")).toHaveTextContent(
    "That e-mail or password isn't right.",
  );
});

describe("a server that does not answer", () => {
  async function signInWhileServerHangs() {
    const { api, phone, teacher } = school();
    api.failOnce("hang");
    await openApp(phone);
    await signIn(teacher);
  }

  test("is given up on after ten seconds", async () => {
    await signInWhileServerHangs();
    await pass(9000);
    expect(screen.queryByRole("alert")).toBeNull();

    await pass(1000);

    expect(screen.getByRole("alert")).toHaveTextContent(
      /Can't reach the server/,
    );
  });

  test("can be tried again", async () => {
    await signInWhileServerHangs();
    await pass(10_000);

    await tap("Try again");

    expect(button("Sam R.")).toBeVisible();
  });
});

describe("at launch", () => {
  async function afterEarlierUse() {
    const place = school();
    await openApp(place.phone, place.teacher);
    screen.unmount();
    return place;
  }

  test("Home shows local data while the server hangs", async () => {
    const { api, phone } = await afterEarlierUse();
    api.fail("hang");

    await openApp(phone);

    expect(button("Sam R.")).toBeVisible();
  });

  test("slow storage shows as loading, never as an empty class", async () => {
    const { phone } = await afterEarlierUse();
    phone.storage.hold("read", "roster");

    await openApp(phone);

    expect(screen.getByRole("progressbar")).toBeVisible();
    expect(screen.queryByText("No students yet")).toBeNull();
  });

  test("a keychain that cannot be read leaves a way to Sign-in", async () => {
    const { phone, teacher } = await afterEarlierUse();
    jest.spyOn(phone.ports.tokens, "read").mockRejectedValueOnce(new Error());
    await openApp(phone);

    await tap("Sign in again");

    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(teacher.email);
  });

  test("storage that cannot be read can be tried again, still signed in", async () => {
    const { phone } = await afterEarlierUse();
    phone.storage.refuse("read");
    await openApp(phone);
    phone.storage.recover();

    await tap("Try again");

    expect(button("Sam R.")).toBeVisible();
  });
});

describe("a sign-in that the server ends", () => {
  async function expireWithUnsentWinAndDraft() {
    const place = school();
    await openApp(place.phone, place.teacher);
    await happen(place.phone.goOffline);
    await hold("Sam R.");
    await tap(/^Sam R\., 1 note/);
    await fill("Note", "Half a thought");
    place.api.endSignIns(place.teacher);
    await happen(place.phone.goOnline);
    return place;
  }

  test("says what is kept on the phone", async () => {
    await expireWithUnsentWinAndDraft();

    expect(
      screen.getByText(/to send 1 change kept on this phone/),
    ).toBeVisible();
  });

  test("keeps the note being typed for the same user", async () => {
    const { teacher } = await expireWithUnsentWinAndDraft();
    await signIn(teacher);

    await tap(/^Sam R\./);

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Half a thought");
  });

  test("does not pass the note being typed to another user", async () => {
    const { counselor } = await expireWithUnsentWinAndDraft();
    await signIn(counselor);

    await tap("Sam R.");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
  });
});
