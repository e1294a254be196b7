import * as SecureStore from "expo-secure-store";

import { tokenVault } from "../tokenVault";

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock",
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const keychain = jest.mocked(SecureStore);
const tokens = { accessToken: "access", refreshToken: "refresh" };

test("tokens come back as they were written", async () => {
  await tokenVault.write(tokens);

  expect(await tokenVault.read()).toEqual(tokens);
});

test("cleared tokens read as null", async () => {
  await tokenVault.write(tokens);

  await tokenVault.clear();

  expect(await tokenVault.read()).toBeNull();
});

test("tokens are stored so that a locked phone can read them", async () => {
  await tokenVault.write(tokens);

  expect(keychain.setItemAsync).toHaveBeenCalledWith(
    expect.any(String),
    expect.any(String),
    {
      keychainAccessible: "after first unlock",
    },
  );
});

test("a keychain failure does not read as signed out", async () => {
  keychain.getItemAsync.mockRejectedValueOnce(new Error("Locked"));

  await expect(tokenVault.read()).rejects.toThrow("Locked");
});
