import { screen } from "@testing-library/react-native";

import { fill, goBack, happen, hold, pass, tap } from "../actions";
import { openApp, school } from "../openApp";

const KAI = /^Kai(, \d+ notes? today)?$/;

async function inDemo(place = school()) {
  await openApp(place.phone);
  await tap("Open demo classroom");
  return place;
}

test("marking a chart makes no network call", async () => {
  const { api } = await inDemo();
  await tap(/^Sam R\., Daily goals/);
  await tap(/^Thursday, October 8/);

  await tap(/^Mark .* met$/);
  await pass(60_000);

  expect(api.requests).toEqual([]);
});

test("its notes are wiped on exit", async () => {
  await inDemo();
  const before = screen.getByLabelText(KAI).props.accessibilityLabel;
  await hold(KAI);
  await tap("Exit demo");

  await tap("Open demo classroom");

  expect(screen.getByLabelText(KAI)).toHaveAccessibleName(before);
});

test("its drafts are wiped on exit", async () => {
  await inDemo();
  await tap(KAI);
  await fill("Note", "Half a thought");
  await goBack();
  await tap("Exit demo");
  await tap("Open demo classroom");

  await tap(KAI);

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
});

test("it leaves a real user's unsent notes alone", async () => {
  const { api, phone, teacher } = school();
  await openApp(phone, teacher);
  await happen(phone.goOffline);
  await hold("Sam R.");
  api.endSignIns(teacher);
  await happen(phone.goOnline);
  const stored = new Map(phone.storage.values);

  await tap("Open demo classroom");
  await hold(KAI);
  await tap("Exit demo");

  expect(phone.storage.values).toEqual(stored);
});

test("it switches crash reports off", async () => {
  const { phone } = await inDemo();

  expect(phone.crashReports.setEnabled).toHaveBeenLastCalledWith(false);
});

test("it has no Settings in which to leave a reminder behind", async () => {
  await inDemo();

  expect(screen.queryByLabelText("Settings")).toBeNull();
});
