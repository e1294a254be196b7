import { screen } from "@testing-library/react-native";

import { fill, tap } from "../actions";
import { openApp, school } from "../openApp";

describe("a note that the server refuses", () => {
  async function openListAfterRefusal() {
    const place = school();
    await openApp(place.phone, place.teacher);
    place.api.unshare(place.sam, place.teacher);
    await tap("Sam R.");
    await fill("Note", "Left the room twice.");
    await tap("Send");
    await tap("1 failed");
    return place;
  }

  test.each([
    "Sam R.",
    "Left the room twice.",
    "You can no longer record for this student",
  ])("is listed with %j", async (words) => {
    await openListAfterRefusal();

    expect(screen.getByText(words)).toBeOnTheScreen();
  });

  test("is sent by Retry once access is back", async () => {
    const { api, teacher, sam } = await openListAfterRefusal();
    api.share(sam, teacher);

    await tap("Retry Observation for Sam R.");

    expect(api.notesFor(sam)).toHaveLength(1);
  });

  test("goes on Discard", async () => {
    await openListAfterRefusal();

    await tap("Discard Observation for Sam R.");

    expect(screen.getByText("All caught up")).toBeOnTheScreen();
  });

  test("stays when Discard is not confirmed", async () => {
    const { phone } = await openListAfterRefusal();
    phone.confirm.mockResolvedValueOnce(false);

    await tap("Discard Observation for Sam R.");

    expect(screen.getByText("Left the room twice.")).toBeOnTheScreen();
  });
});
