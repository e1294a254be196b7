import { expect, test } from "vitest";

import { readConfig, serverConfigSchema } from "../config";

const ENV = {
  DATABASE_URL: "postgres://jotwren@db.school.example/jotwren",
  JWT_SECRET: "x".repeat(32),
};

test("only the port has a default", () => {
  expect(readConfig(serverConfigSchema, ENV)).toEqual({ ...ENV, PORT: 3000 });
});

test.each([
  ["JWT_SECRET", undefined],
  ["JWT_SECRET", "x".repeat(31)],
  ["JWT_SECRET", " ".repeat(32)],
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "db.school.example"],
  ["PORT", "http"],
  ["PORT", "70000"],
])("%s set to %j is refused by name", (name, value) => {
  const env = { ...ENV, [name]: value };

  expect(() => readConfig(serverConfigSchema, env)).toThrow(`${name} must`);
});
