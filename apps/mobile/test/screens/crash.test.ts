import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { button, happen, hold, tap } from "../actions";
import { openApp, school } from "../openApp";

const bug = new Error("A bug");
const LONG_DRAFT = "a".repeat(501);

/** The error under an over-long note is announced, and that is made to throw. */
async function crashWithWorkInHand() {
  const { phone, teacher } = school();
  await openApp(phone, teacher);
  await happen(phone.goOffline);
  await hold("Sam R.");
  await tap(/^Sam R\., 1 note/);
  AccessibilityInfo.announceForAccessibilityWithOptions.mockImplementationOnce(
    () => {
      throw bug;
    },
  );
  // React prints each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  await happen(() =>
    fireEvent.changeText(screen.getByLabelText("Note"), LONG_DRAFT),
  );
  return phone;
}

test("a crash is reported", async () => {
  const phone = await crashWithWorkInHand();

  expect(phone.crashReports.capture).toHaveBeenCalledWith(bug);
});

test("trying again after a crash keeps unsent notes", async () => {
  await crashWithWorkInHand();

  await tap("Try again");

  expect(button("1 waiting")).toBeVisible();
});

test("trying again after a crash keeps the draft", async () => {
  await crashWithWorkInHand();
  await tap("Try again");

  await tap(/^Sam R\., 1 note/);

  expect(screen.getByLabelText("Note")).toHaveDisplayValue(LONG_DRAFT);
});
