import AsyncStorage from "@react-native-async-storage/async-storage";

import { storage } from "../storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

beforeEach(() => AsyncStorage.clear());

test.each([
  ["short", JSON.stringify({ text: "Élodie 🎉 " })],
  ["long", JSON.stringify({ text: "a".repeat(5000) })],
])("a %s value comes back as it was written", async (_size, value) => {
  await storage.write("note", value);

  expect(await storage.read("note")).toBe(value);
});

test("a short value is stored at a length that gets its own file on iOS", async () => {
  await storage.write("cursor", "7");

  expect(await AsyncStorage.getItem("cursor")).toHaveLength(1025);
});

test("a missing key reads as null", async () => {
  expect(await storage.read("note")).toBeNull();
});

test("removing keys leaves the others", async () => {
  await storage.write("sent", "1");
  await storage.write("waiting", "2");

  await storage.remove(["sent"]);

  expect(await storage.keys()).toEqual(["waiting"]);
});
