import { Alert } from "react-native";

import { confirm } from "../confirm";

function askToDelete() {
  const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
  const answer = confirm({
    title: "Delete this note?",
    message: "It can't be brought back.",
    confirmLabel: "Delete",
    destructive: true,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

test.each([
  ["Delete", true],
  ["Cancel", false],
])("pressing %s answers %s", async (label, expected) => {
  const { answer, buttons } = askToDelete();

  buttons.find(({ text }) => text === label).onPress();

  expect(await answer).toBe(expected);
});

test("backing out of the dialog answers no", async () => {
  const { answer, options } = askToDelete();

  options.onDismiss();

  expect(await answer).toBe(false);
});
